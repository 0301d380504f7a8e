import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  ACCOUNTS,
  backend,
  DEMO_CODE,
  keychain,
  launchApp,
  network,
  openApp,
  openLink,
  storeSession,
  uniqueId,
} from '../jest/app';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const storedAttempts = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('|refund|'));

async function openPayment() {
  const { id: merchantId } = await backend.addMerchant();
  const link = `/transactions/${(await backend.addTransaction({ merchantId })).id}`;
  return { link, admin: await openApp(link) };
}

async function signIn(email) {
  await type('Email', email);
  await type('Password', 'demo');
  await press('Continue');
  await type('6-digit code', DEMO_CODE);
  await waitFor(() => expect(keychain.has('session')).toBe(true));
}

async function refundWithLostReply() {
  const opened = await openPayment();
  await press('Refund');
  await type('Amount', '20');
  const send = await screen.findByRole('button', { name: 'Refund £20.00', disabled: false });
  network.losesReply = ({ url }) => url.endsWith('/refunds');
  fireEvent.press(send);
  await screen.findByText('Checking whether this refund went through');
  return opened;
}

async function restartAfterExpiry() {
  const session = JSON.parse(keychain.get('session'));
  await storeSession({ ...session, expiresAt: new Date(0).toISOString() });
  await launchApp();
  network.losesReply = null;
  await screen.findByText(/Session expired/);
}

test('checks the amount, asks for a code, and refunds once on a double tap', async () => {
  const { link, admin } = await openPayment();
  await admin.ageMfa();
  await press('Refund');
  await screen.findByRole('button', { name: 'Refund £50.00', disabled: false });
  await type('Amount', '50.01');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Refund £50.00' })).toBeNull());
  fireEvent.press(screen.getAllByRole('button', { name: 'Refund' }).at(-1));
  await screen.findByText(/exceeds refundable 50.00/);

  await type('Amount', '12,50');
  const send = await screen.findByRole('button', { name: 'Refund £12.50', disabled: false });
  fireEvent.press(send);
  fireEvent.press(send);
  await type('6-digit code', DEMO_CODE);
  await screen.findByText('Refund went through');

  expect((await admin.get(link)).refunds).toMatchObject([{ amountMinor: 1250, status: 'succeeded' }]);
  await waitFor(async () => expect(await storedAttempts()).toEqual([]));
});

test('warns that a refused refund may yet go through before it is made again', async () => {
  const { link, admin } = await openPayment();
  await admin.post(`${link}/refunds`, { amountMinor: 2000, reason: '#refuse' }, { 'idempotency-key': link });
  await screen.findByText('Refused');
  await press('Refund');
  expect(await screen.findByText(/£20.00 of this payment is already being refunded/)).toBeOnTheScreen();
});

test('an unsettled refund waits out an expiry for the same admin, and shows its outcome', async () => {
  const { link, admin } = await refundWithLostReply();
  await restartAfterExpiry();
  await signIn(ACCOUNTS.admin);
  await screen.findByText('Refund went through');
  expect((await admin.get(link)).refunds).toHaveLength(1);

  openLink('/settings');
  await press('Sign out');
  await screen.findByText(/this device stops following this refund/);
  expect(await storedAttempts()).toHaveLength(1);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(async () => expect(await storedAttempts()).toEqual([]));
});

test('an unsettled refund is wiped when another admin signs in', async () => {
  await refundWithLostReply();
  await restartAfterExpiry();
  expect(await storedAttempts()).toHaveLength(1);
  await signIn(ACCOUNTS.compliance);
  expect(await storedAttempts()).toEqual([]);
});

test('a refund that reaches the server after the app has said "not made" is refused', async () => {
  const { link, admin } = await openPayment();
  await press('Refund');
  await type('Amount', '20');
  const send = await screen.findByRole('button', { name: 'Refund £20.00', disabled: false });
  network.isOffline = true;
  fireEvent.press(send);
  await screen.findByText('Checking whether this refund went through');
  network.isOffline = false;
  await screen.findByText('This refund was not made');

  const { key, amountMinor, reason } = JSON.parse(await AsyncStorage.getItem((await storedAttempts())[0]));
  const late = admin.post(`${link}/refunds`, { amountMinor, reason }, { 'idempotency-key': key });
  await expect(late).rejects.toThrow(/409.*cancelled/);
});

test('clearing the filters keeps the search, and the payment says why it was declined', async () => {
  const { id: merchantId } = await backend.addMerchant();
  const card = { cardBrand: 'mc', cardLast4: '0917', reference: uniqueId('order') };
  await backend.addTransaction({ merchantId, ...card, status: 'failed', declineCode: 'EXPIRED_CARD' });
  await openApp(`/transactions?q=${card.reference}&status=succeeded`);
  await press('Clear filters');
  await screen.findByText('1 payment');
  fireEvent.press(await screen.findByText(/^Mastercard •••• 0917/));
  await screen.findByText('Why it was declined');
  expect(screen.getAllByText('The card has expired').at(-1)).toBeVisible();
});

test("an amount that a colleague's refund has made too large says so", async () => {
  const { link, admin } = await openPayment();
  await press('Refund');
  await screen.findByRole('button', { name: 'Refund £50.00', disabled: false });
  await admin.post(`${link}/refunds`, { amountMinor: 500 }, { 'idempotency-key': link });
  await press('It’s still owed');
  expect(await screen.findByText(/exceeds refundable 45.00/)).toBeVisible();
});
