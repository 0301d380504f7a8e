import { EDITABLE } from './editable';

export default /* sql */ `
create index on devices (merchant_id, serial);
create index on devices using gin (serial gin_trgm_ops);

create table products (
  id record_id primary key,
  sku text not null,
  name text not null,
  price_minor bigint not null check (price_minor >= 0),
  stock integer not null default 0 check (stock >= 0),
  reorder_level integer not null default 0 check (reorder_level >= 0),${EDITABLE},
  constraint products_sku_key exclude (lower(sku) with =) deferrable
);
create index on products (name, id);
create index products_low on products (name, id) where stock <= reorder_level;

create table technicians (id record_id primary key, name text not null, region text not null,${EDITABLE});
create index on technicians (region, name, id);

create table installations (
  id record_id primary key,
  merchant_id record_id not null references merchants,
  technician_id record_id references technicians,
  scheduled_at instant not null,
  status text not null default 'scheduled' check (status in ('scheduled', 'done', 'cancelled')),
  notes text not null default '',${EDITABLE},
  constraint installations_done_by check (status <> 'done' or technician_id is not null)
);
create index on installations (scheduled_at, id);
create index on installations (status, scheduled_at, id);
create index on installations (technician_id, scheduled_at, id);

create table fundraising (
  id record_id primary key,
  merchant_id record_id not null references merchants,
  cause text,
  charity_number text,
  status text not null check (status in ('pending', 'verified', 'rejected')),
  decision_reason text,
  submitted_at instant not null,${EDITABLE}
);
create index on fundraising (submitted_at, id);
create index on fundraising (status, submitted_at, id);

create table releases (
  id record_id primary key,
  platform text not null check (platform in ('ios', 'android', 'web', 'pos')),
  label text not null,
  notes text not null default '',
  released_at instant not null,${EDITABLE}
);
create unique index releases_label_key on releases (platform, lower(label));
create index on releases (released_at, id);
create index on releases (platform, released_at, id);
`;
