const permission = (label: string, hint: string) => ({ label, hint });
const action = (label: string, message: string, done: string) => ({ label, message, done });

export const team = {
  you: 'You',
  yourself: 'Only a colleague can change your access.',
  disabled: 'Disabled',
  locked: 'Locked',
  lockedUntil: 'Wrong passwords or codes have locked them out until {{time}}.',
  lastSignIn: 'Last sign-in',
  signedIn: 'Signed in {{ago}}',
  never: 'No sign-in on record',
  sessions: 'Open sessions',
  access: 'Access',
  permissionsTitle: 'Permissions',
  changePermissions: 'Change permissions',
  permissionsSaved: 'Permissions changed',
  permissions: {
    dashboard: permission('Dashboard', 'Home, reports, alerts and platform health'),
    merchants: permission('Merchants', 'Merchants, their bank details and payments'),
    payments_refund: permission('Refunds', 'Finding and refunding payments'),
    compliance: permission('Compliance', 'Cases, documents and decisions'),
    support: permission('Support', 'Chat with merchants'),
    growth: permission('Growth', 'Leads, plans, coupons and referrals'),
    operations: permission('Operations', 'Hardware, installations and releases'),
    admins: permission('Team', 'Changing every other admin’s access'),
  },
  actions: {
    unlock: action(
      'Lift the lock',
      'Do this once you know that the wrong tries were their own.',
      'Lock lifted',
    ),
    endSessions: action(
      'End their sessions',
      'They are signed out on every device, and can sign in again.',
      'Sessions ended',
    ),
    disable: action(
      'Disable',
      'They are signed out at once and cannot sign in. Cases that they hold are let go.',
      'Disabled',
    ),
    enable: action('Enable', 'They can sign in again, with the permissions that they had.', 'Enabled'),
  },
  password: {
    change: 'Change password',
    hint: 'Signs you out on your other devices',
    current: 'Current password',
    next: 'New password',
    rule: 'At least 12 characters',
    repeat: 'New password again',
    differs: 'This differs from the new password',
    changed: 'Password changed',
  },
};
