export default /* sql */ `
alter table plans alter active set default true;
create index on plans (price_minor, id);
create index on add_ons (name, id);
alter table coupons add constraint coupons_code_key exclude (lower(code) with =) deferrable;
create index on coupons (code, id);
create index subscriptions_by_renewal on subscriptions (renews_at, merchant_id) where status <> 'cancelled';
`;
