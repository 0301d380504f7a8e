export default `
create table write_outcomes (
  admin_id text not null,
  key_hash text not null,
  request_hash text not null,
  outcome text,
  created_at timestamptz not null,
  primary key (admin_id, key_hash)
);
`;
