export default /* sql */ `
alter table transactions
  add column card_brand text,
  add column card_last4 text collate "C",
  add column reference text,
  add column reference_key text collate "C",
  add column decline_code text;
`;
