export default /* sql */ `
-- Stored entries keep their id as their public one. The new are random, in the 15 digits that a spreadsheet keeps.
alter table audit_entries add public_id bigint;
alter table audit_entries alter public_id
  set default 700000000000000 + ('x' || left(md5(gen_random_uuid()::text), 12))::bit(48)::bigint;
create unique index audit_entries_by_public_id on audit_entries (coalesce(public_id, id));

drop index audit_entries_target_id_id_idx;
create index audit_entries_by_target on audit_entries (target_id, at, id);
create index audit_entries_by_kind on audit_entries (action, target_type, audience, at, id);
create index audit_entries_by_admin on audit_entries (admin_id, action, target_type, audience, at, id)
  where admin_id is not null;

alter table audit_entries disable trigger append_only;
update audit_entries set audience = '{operations,admins}' where target_type = 'admin';
alter table audit_entries enable trigger append_only;

create table session_reads (
  token_hash text references sessions on delete cascade,
  note_hash text,
  primary key (token_hash, note_hash)
);

alter table admins add version integer not null default 1, add last_sign_in_at instant;
update admins set last_sign_in_at = (select max(last_seen_at) from known_addresses where email = admins.email);
-- Only a demo has this id.
update admins set permissions = permissions || '{admins}' where id = 'adm_admin';
`;
