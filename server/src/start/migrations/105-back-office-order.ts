export default String.raw`
alter table agreements drop constraint agreements_effective_at_key, add sequence bigint generated always as identity;
create index on agreements (kind, effective_at, sequence);

alter table technicians add region_order text generated always as (lower(region)) stored;

-- With its numbers padded, 2.10 follows 2.9. The closing dot puts 2.0 after 2.0-beta.
alter table releases add label_order text collate "C" generated always as (
  regexp_replace(regexp_replace(ltrim(label, 'vV'), '\d+', '000000000\&', 'g'), '0+(\d{10})', '\1', 'g') || '.'
) stored;
`;
