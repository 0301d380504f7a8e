export default /* sql */ `
alter table merchants add subscribed boolean not null default false;

with ended as (
  update subscriptions set status = 'cancelled', version = subscriptions.version + 1
  from subscriptions as running join merchants on merchants.id = running.merchant_id
  where running.merchant_id = subscriptions.merchant_id and running.status <> 'cancelled' and merchants.status = 'closed'
  returning running.merchant_id, running.status
)
insert into audit_entries (admin_name, action, target_type, target_id, reason, changes, audience, at)
select 'The console', 'subscription.cancel', 'merchant', merchant_id, 'The merchant is closed',
  jsonb_build_object('status', jsonb_build_object('before', status, 'after', 'cancelled')), '{merchants}', now()
from ended;

insert into audit_entries (admin_name, action, target_type, target_id, reason, changes, audience, at)
select 'The console', 'merchant.update', 'merchant', id, 'The subscription is to this plan',
  jsonb_build_object('planId', jsonb_build_object('before', merchants.plan_id, 'after', running.plan_id)), '{merchants}', now()
from merchants join subscriptions as running on running.merchant_id = id
where running.status <> 'cancelled' and coalesce(running.plan_id <> merchants.plan_id, merchants.edited_at ? 'planId');

update merchants set subscribed = true, plan_id = running.plan_id,
  version = merchants.version + (running.plan_id is distinct from merchants.plan_id)::int
from subscriptions as running where running.merchant_id = id and running.status <> 'cancelled';
`;
