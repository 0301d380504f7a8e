export default /* sql */ `
-- A merchant has one conversation, under the merchant's own id.
create table conversations (
  id record_id primary key references merchants,
  last_message_at instant not null default 'epoch',
  last_sequence bigint not null default 0,
  read_sequence bigint not null default 0,
  unread_count integer not null default 0
);
create index on conversations (last_message_at, last_sequence);
create index on conversations (id) where unread_count > 0;

create table messages (
  id record_id primary key,
  sequence bigint generated always as identity,
  conversation_id record_id not null references conversations,
  sender text not null check (sender in ('admin', 'merchant')),
  body text not null,
  sent_at instant not null,
  admin_id record_id references admins,
  client_id text,
  updated_at instant,
  unique (admin_id, client_id)
);
create index on messages (conversation_id, sent_at, sequence);
create index on messages (conversation_id, sequence);

-- Ids are random, since gaps in a sequence would betray the notifications that an admin may not see.
create table notifications (
  id record_id primary key,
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
  notification_id record_id not null references notifications on delete cascade,
  primary key (notification_id, admin_id)
);
`;
