import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, keychain, launchApp, network, openApp, openLink, quitApp, storedText } from '../jest/app';

const expectStored = (text) => waitFor(async () => expect(await storedText()).toContain(text));

test('a cold start with no network shows the cache read-only, and recovers without a tap', async () => {
  const merchant = await backend.addMerchant();
  await openApp(`/merchants/${merchant.id}`);
  await expectStored(merchant.email);

  network.isOffline = true;
  await launchApp(`/merchants/${merchant.id}`);
  await screen.findAllByText(/Offline and read-only. Data as of/);
  expect(screen.getByRole('heading', { name: merchant.tradingName })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByText('You’re offline, so changes can’t be saved.')).toBeVisible();

  network.isOffline = false;
  await waitFor(() => expect(screen.queryAllByText(/Data as of/).length).toBe(0));
});

test.each([
  ['another version’s', (stored) => JSON.stringify({ ...JSON.parse(stored), buster: '0.0.1' })],
  ['a damaged', (stored) => stored.slice(0, -20)],
])('%s cache is dropped', async (_, change) => {
  const merchant = await backend.addMerchant();
  await openApp(`/merchants/${merchant.id}`);
  await expectStored(merchant.email);
  const key = (await AsyncStorage.getAllKeys()).find((name) => name.startsWith('cache|'));
  // The cache library logs what it could not read.
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation(() => undefined);
  const changed = change(await AsyncStorage.getItem(key));
  await quitApp();
  await AsyncStorage.setItem(key, changed);

  network.isOffline = true;
  await launchApp(`/merchants/${merchant.id}`);
  expect(await screen.findByText('Couldn’t load this')).toBeVisible();
});

test('storage holds nothing of Bank or a case, and after sign-out nothing of the admin’s', async () => {
  const { id: merchantId } = await backend.addMerchant();
  const account = {
    holderName: 'Private Holder',
    maskedNumber: '6819',
    sortOrRouting: '60-16-13',
    verified: true,
  };
  await backend.ingest('bank-accounts', { merchantId, ...account });
  const aml = await backend.addCase({
    merchantId,
    kind: 'aml',
    riskTier: 'high',
    score: 88,
    reasons: ['Structuring'],
  });
  await backend.addMessage({ merchantId, body: `From ${merchantId}` });

  await openApp('/notifications');
  await screen.findAllByText('High-risk AML case');
  for (const [path, shown] of [
    [`/compliance/${aml.id}`, 'Structuring'],
    [`/merchants/${merchantId}?tab=bank`, account.holderName],
    [`/inbox/${merchantId}`, `From ${merchantId}`],
  ]) {
    act(() => openLink(path));
    await screen.findByText(shown);
  }
  fireEvent.changeText(screen.getByLabelText('Message'), 'A draft');
  await expectStored(`"body":"From ${merchantId}"`);
  await expectStored('A draft');
  const stored = await storedText();
  for (const secret of [
    aml.id,
    'AML',
    'Structuring',
    account.holderName,
    account.sortOrRouting,
    '["notifications","unread"]',
  ]) {
    expect(stored).not.toContain(secret);
  }

  act(() => openLink('/settings'));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).filter((key) => key !== 'settings')).toEqual([]),
  );
  expect(keychain.size).toBe(0);
});
