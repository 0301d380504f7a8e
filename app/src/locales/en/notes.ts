export const notes = {
  title: 'Notes',
  note: 'Note',
  add: 'Add note',
  added: 'Note added',
  none: 'No notes yet.',
  readers: {
    case: 'Only compliance officers see it. It can’t be edited or deleted.',
    merchant:
      'All staff who can open this merchant see it; the merchant never does. It can’t be edited or deleted.',
  },
};
