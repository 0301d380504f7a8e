export default /* sql */ `
alter table compliance_cases drop queue_rank;
alter table compliance_cases
  -- The order of every list, lowest first: open cases by tier and score, then decided ones, newest first.
  add queue_rank bigint not null generated always as (
    case when status = 'open'
      then case risk_tier when 'high' then -3000 when 'medium' then -2000 else -1000 end - score
      else extract(epoch from timestamptz '3000-01-01 00:00Z' - coalesce(decided_at, submitted_at)) * 1000
    end
  ) stored,
  add assignee_id record_id references admins,
  add evidence_version integer not null default 1;
update compliance_cases set evidence_version = version where status = 'open';

create index on compliance_cases (queue_rank, submitted_at, id);
create index on compliance_cases (kind, queue_rank, submitted_at, id);
create index on compliance_cases (status, queue_rank, submitted_at, id);
create index on compliance_cases (status, kind, queue_rank, submitted_at, id);
create index on compliance_cases (assignee_id, queue_rank, submitted_at, id) where assignee_id is not null;
create index on compliance_cases (queue_rank, submitted_at, id) where news_at is not null;
create index on compliance_cases (lower(id));
create index on compliance_cases (kind, risk_tier) where status = 'open';

create function follow_case_change() returns trigger language plpgsql as $$
begin
  if new.version <> old.version and new.assignee_id is not distinct from old.assignee_id then
    new.evidence_version = new.version;
  end if;
  if new.status <> 'open' then
    new.assignee_id = null;
  end if;
  return new;
end $$;
create trigger follow_case_change before update on compliance_cases
  for each row execute function follow_case_change();

create function release_cases() returns trigger language plpgsql as $$
begin
  with released as (
    update compliance_cases set assignee_id = null, version = version + 1 where assignee_id = new.id returning id
  )
  insert into audit_entries (admin_name, action, target_type, target_id, reason, changes, audience, at)
  select 'The console', 'case.assign', 'case', id, 'No longer a compliance officer',
    jsonb_build_object('assignee', jsonb_build_object('before', new.name, 'after', null)), '{compliance}', now()
  from released;
  return null;
end $$;
create trigger release_cases after update of permissions, enabled on admins for each row
  when (not (new.enabled and 'compliance' = any(new.permissions)))
  execute function release_cases();
`;
