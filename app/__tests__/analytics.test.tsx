import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { endSession } from '@/services/session';
import { ACCOUNTS, backend, launchApp, openApp, signInAs } from '../jest/app';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function Directory(parent, name) {
    return { uri: `${parent}/${name}`, exists: mockFiles.size > 0, delete: () => mockFiles.clear() };
  },
  File: function File(folder, name) {
    const uri = `${folder.uri}/${name}`;
    return { uri, create() {}, write: (text) => mockFiles.set(uri, text) };
  },
}));

// The server is shared, so each preset takes a currency that no other test uses.
const currency = Platform.select({ ios: 'RON', android: 'PLN' });

test('shares the table as a file, and drills from a region down to a merchant’s payments', async () => {
  const { id: merchantId, tradingName } = await backend.addMerchant();
  await backend.addTransaction({ merchantId, currency, amountMinor: 1250, country: 'GB', region: 'Wales' });
  await openApp(`/analytics?currency=${currency}`);

  await screen.findByRole('button', { name: /^United Kingdom: .*12\.50 from one payment/ });
  fireEvent.press(screen.getByRole('button', { name: 'Share as CSV' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(mockFiles.get(shareAsync.mock.calls[0][0])).toContain(`United Kingdom,Wales,${currency},12.50,`);

  fireEvent.press(await screen.findByRole('button', { name: /^Wales, United Kingdom/ }));
  await screen.findByLabelText(/^Volume trend\. Highest: .*12\.50/);
  fireEvent.press(await screen.findByText(tradingName));
  expect(await screen.findAllByText('Succeeded')).not.toHaveLength(0);
});

test('a period and currency outlast a restart, but not the session', async () => {
  await openApp('/earnings?period=7d&currency=XPF');
  await screen.findByText('No XPF payments in this period');

  await launchApp();
  await screen.findByText('Revenue · 7 days');
  expect(screen.getByRole('button', { name: 'XPF' })).toBeVisible();

  await endSession('signed_out');
  await signInAs(ACCOUNTS.admin);
  await screen.findByText('Revenue · Today');
  expect(screen.queryByRole('button', { name: 'XPF' })).not.toBeOnTheScreen();
});

test('a link with too long a range is refused in words', async () => {
  await openApp('/earnings?firstDay=2020-01-01&lastDay=2026-01-01');
  expect(await screen.findByText(/^Last day: A range can be at most 1096 days/)).toBeVisible();
});
