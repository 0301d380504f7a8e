export const memberships = {
  title: 'Failed memberships',
  problem: { failed: 'Charge failed', past_due: 'Past due', stalled: 'Stalled' },
  due: 'Due {{date}}',
  stalledSince: 'No progress since {{date}}',
  emailed: 'Emailed {{when}}',
  notEmailed: 'Not emailed',
  lastEmail: { queued: 'Email queued', failed: 'Email failed', unknown: 'Email unconfirmed' },
  send: 'Send email',
  sendTo: 'Send subscription email to {{name}}',
  empty: 'No failed memberships',
  emptyHint: 'Unpaid subscriptions, and registrations that stall for seven days, appear here.',
};
