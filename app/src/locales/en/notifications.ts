export const notifications = {
  title: 'Notifications',
  bell: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  choose: 'Choose a notification',
  chooseHint: 'The record that it is about opens here.',
  empty: 'No notifications',
  emptyHint: 'What needs your attention appears here as it happens.',
  sendTest: 'Send a test notification',
  sendTestHint: 'Notifications arrive only while the app is open.',
  test: 'This is a test notification',
};
