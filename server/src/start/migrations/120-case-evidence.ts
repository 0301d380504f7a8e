export default /* sql */ `
alter table compliance_cases add later jsonb not null default '[]', add news_at instant;

-- Release 0.1.0 put later documents among the evidence, and kept no date to tell them apart by.
update compliance_cases
set later = jsonb_build_array(jsonb_build_object(
  'type', 'undated',
  'isWorse', false,
  'at', to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
))
where decided_here and updated_at > decided_at and documents <> '[]';

alter table merchants add kyc_case_at instant, add kyc_rejected_at instant;
create index on merchants (id) where kyc_set_by_case and kyc_case_at is null or kyc_status = 'rejected' and published;

update merchants set kyc_rejected_at = updated_at
where reported_kyc_status = 'rejected' and not exists (
  select from compliance_cases
  where merchant_id = merchants.id and kind = 'kyc' and decided_here and decided_at > merchants.updated_at
);

-- Who the merchant is and how they stand is evidence too. A KYC case's own arrival is what makes them submitted.
create function outdate_open_cases() returns trigger language plpgsql as $$
begin
  update compliance_cases set version = version + 1 where merchant_id = new.id and status = 'open';
  return null;
end $$;
create trigger outdate_open_cases after update on merchants for each row
  when (
    (old.legal_name, old.trading_name, old.country, old.status)
      <> (new.legal_name, new.trading_name, new.country, new.status)
    or new.kyc_status not in (old.kyc_status, 'submitted')
  )
  execute function outdate_open_cases();
`;
