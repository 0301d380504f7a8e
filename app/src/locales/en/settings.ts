export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  about: 'About',
  server: 'Server',
  timeZone: 'Times are shown in',
  version: 'App version',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutHint: 'Everything this device holds for you is removed, unsent messages too.',
};
