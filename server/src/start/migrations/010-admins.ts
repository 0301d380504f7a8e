export default /* sql */ `
create domain record_id as text collate "C";
create domain instant as timestamptz(3);

create table admins (
  id record_id primary key,
  email text not null unique,
  name text not null,
  permissions text[] not null,
  enabled boolean not null default true,
  password_hash text,
  totp_secret text,
  last_totp_step bigint not null default 0,
  wrong_codes integer not null default 0,
  locked_until instant
);

create table challenges (
  token_hash text primary key,
  admin_id record_id not null references admins,
  address text not null,
  expires_at instant not null
);

create table sessions (
  token_hash text primary key,
  admin_id record_id not null references admins,
  expires_at instant not null,
  last_mfa_at instant not null
);
create index on sessions (admin_id);

create table known_addresses (
  email text not null,
  address text not null,
  last_seen_at instant not null,
  primary key (email, address)
);

create table password_attempts (
  email text not null,
  address text not null,
  attempts integer not null,
  forget_at instant not null,
  primary key (email, address)
);

create table audit_entries (
  id bigint generated always as identity primary key,
  admin_id record_id references admins,
  admin_name text,
  action text not null,
  target_type text not null,
  target_id record_id not null,
  reason text,
  changes jsonb,
  details jsonb,
  audience text[] not null,
  at instant not null
);
create index on audit_entries (target_id, id);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log is append-only';
end $$;
create trigger append_only before update or delete or truncate on audit_entries
  for each statement execute function refuse_audit_change();

create table demo_progress (
  part text primary key,
  generated_until instant not null
);
`;
