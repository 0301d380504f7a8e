// A payment with a refund keeps its merchant and currency, so the refund can hold copies for its own indexes.
export default /* sql */ `
alter table refunds add column payment_merchant_id text collate "C", add column payment_currency text;

-- No figure changes, so the rollups need not hear of it.
alter table refunds disable trigger log_updated_facts;
update refunds set payment_merchant_id = merchant_id, payment_currency = currency
from transactions where transactions.id = transaction_id;
alter table refunds
  enable trigger log_updated_facts,
  alter column payment_merchant_id set not null,
  alter column payment_currency set not null;

create function copy_from_payment() returns trigger language plpgsql as $$
begin
  select merchant_id, currency into new.payment_merchant_id, new.payment_currency
  from transactions where id = new.transaction_id;
  return new;
end $$;
create trigger copy_from_payment before insert on refunds for each row execute function copy_from_payment();
`;
