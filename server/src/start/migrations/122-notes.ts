const notesOn = (records: string, table: string): string => /* sql */ `
create table ${table} (
  id bigint generated always as identity,
  record_id record_id not null references ${records},
  admin_id record_id not null references admins,
  admin_name text not null,
  body text not null,
  created_at instant not null,
  primary key (record_id, id)
);
create trigger append_only before update or delete or truncate on ${table}
  for each statement execute function refuse_note_change();`;

export default /* sql */ `
create function refuse_note_change() returns trigger language plpgsql as $$
begin
  raise exception 'Notes are append-only';
end $$;
${notesOn('compliance_cases', 'case_notes')}
${notesOn('merchants', 'merchant_notes')}
`;
