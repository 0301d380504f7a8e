export default /* sql */ `
create table team_members (
  id record_id primary key,
  merchant_id record_id not null references merchants,
  name text not null,
  email text not null,
  role text not null
);
create index on team_members (merchant_id);

create table team_member_reports (
  id record_id primary key,
  updated_at instant
);
`;
