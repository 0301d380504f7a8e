export default /* sql */ `
create index on subscriptions (status, merchant_id) where status in ('past_due', 'failed');
`;
