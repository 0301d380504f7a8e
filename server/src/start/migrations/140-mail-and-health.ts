export default /* sql */ `
alter table mails
  add handed_over boolean not null default false,
  add resent_as record_id references mails,
  drop constraint mails_status_check,
  add check (status in ('queued', 'sent', 'kept', 'failed', 'unknown'));

drop table platform_outcomes;

create table failed_calls (
  service text,
  id text collate "C",
  sequence bigint generated always as identity unique,
  subject text not null,
  blame text not null,
  problem text not null,
  attempts integer not null default 1,
  failed_at instant not null,
  primary key (service, id)
);

create table accepted_calls (
  service text primary key,
  accepted_at instant not null,
  after_sequence bigint not null
);

`;
