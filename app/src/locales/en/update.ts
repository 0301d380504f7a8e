export const update = {
  title: 'Update needed',
  installHint:
    'This app is version {{version}}, and the server needs {{oldestApp}} or later. Install the new one over it, and anything unsent is kept.',
  reloadHint:
    'The server has been upgraded. Reload to get version {{oldestApp}} or later. Anything unsent is kept.',
  serverHint: 'The server is too old for version {{version}} of the app. Ask whoever runs it to upgrade it.',
  reload: 'Reload',
  checkAgain: 'Check again',
};
