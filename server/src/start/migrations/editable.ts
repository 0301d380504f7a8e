/** The columns of a record that admins edit. */
export const EDITABLE = /* sql */ `
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant`;
