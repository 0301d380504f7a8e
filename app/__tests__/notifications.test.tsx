import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, daysAgo, dropSockets, launchApp, network, openApp, storedText } from '../jest/app';

test('a notification opened offline is read once back online, even after a restart', async () => {
  const { id: merchantId, tradingName } = await backend.addMerchant();
  const { id } = await backend.addTransaction({ merchantId });
  const refund = { id: `${id}_r`, transactionId: id, amountMinor: 100, createdAt: daysAgo(0) };
  await backend.ingest('refunds', { ...refund, status: 'failed' });
  const admin = await openApp('/notifications');
  const onServer = async () =>
    (await admin.get('/notifications')).items.find(({ body }) => body.includes(tradingName));
  await screen.findByText(new RegExp(tradingName));

  network.isOffline = true;
  dropSockets();
  await screen.findByText(/Data as of/);
  fireEvent.press(screen.getByText(new RegExp(tradingName)));
  await waitFor(async () => expect(await storedText()).toContain('outbox|opened|'));
  await launchApp('/settings');
  expect(await onServer()).toMatchObject({ read: false });

  network.isOffline = false;
  await waitFor(async () => expect(await onServer()).toMatchObject({ read: true }));
});
