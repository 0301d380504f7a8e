export default /* sql */ `
create table notifications (
  id bigint generated always as identity primary key,
  event_key text not null unique,
  title text not null,
  body text not null,
  target_route text not null,
  audience text[] not null,
  created_at instant not null
);
create index on notifications (created_at, id);

create table notification_reads (
  admin_id record_id not null references admins,
  notification_id bigint not null references notifications on delete cascade,
  primary key (notification_id, admin_id)
);
`;
