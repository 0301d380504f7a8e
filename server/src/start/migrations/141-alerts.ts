export default /* sql */ `
alter table health_checks drop down_announced;

create table alerts (
  id record_id primary key,
  sequence bigint generated always as identity,
  kind text not null,
  component text,
  country text,
  region text,
  source text,
  merchant_id record_id,
  title text not null,
  detail text not null,
  outcome jsonb,
  since instant not null,
  raised_at instant not null,
  calm_since instant,
  resolved_at instant,
  urgency integer not null generated always as ((resolved_at is null)::int) stored,
  is_being_posted boolean not null
);
create index on alerts (urgency, sequence);
create index on alerts (resolved_at);
create unique index on alerts (kind, component) nulls not distinct where resolved_at is null and kind <> 'success_rate';

create table alert_watch (evaluated_at instant primary key, feed jsonb);
insert into alert_watch values ('epoch');
`;
