import { fireEvent, screen } from '@testing-library/react-native';
import { isOlder } from '@/lib/versions';
import { dropSockets, launchApp, network, openApp } from '../jest/app';

function serverNames(oldestApp) {
  network.rewritesReply = ({ url }, body) =>
    url === '/info' ? JSON.stringify({ ...JSON.parse(body), oldestApp }) : body;
}

test.each([
  ['0.2.0', '0.2.0', false],
  ['0.9.0', '0.10.0', true],
  ['1.0.0', '0.10.5', false],
  ['0.2.0-beta.1', '0.2.1', true],
])('%s is older than %s: %s', (version, other, expected) => expect(isOlder(version, other)).toBe(expected));

test('an open app gives way when its server is upgraded past it, and returns if that is undone', async () => {
  await openApp('/settings');
  await screen.findByRole('heading', { name: 'Settings' });
  serverNames('99.0.0');
  dropSockets();
  await screen.findByText(/the server needs 99\.0\.0 or later/);
  expect(screen.queryByRole('heading', { name: 'Settings' })).not.toBeOnTheScreen();

  network.rewritesReply = null;
  fireEvent.press(screen.getByRole('button', { name: 'Check again' }));
  await screen.findByRole('tab', { name: 'Home' });
});

test('nobody signs in to a server that is too old, though another can be chosen', async () => {
  serverNames(undefined);
  await launchApp();
  await screen.findByText(/The server is too old/);
  expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Server/ })).toBeVisible();
});
