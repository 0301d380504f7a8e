import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { backend, daysAgo, launchApp, network, openApp, storedText } from '../jest/app';

// The server is shared, so each preset takes a currency that no other test uses.
const currency = Platform.select({ ios: 'NOK', android: 'DKK' });

test('shows each period, and after an offline restart the last figures but no compliance queue', async () => {
  const { id: merchantId } = await backend.addMerchant();
  await backend.addTransaction({ merchantId, currency, amountMinor: 1250 });
  await backend.addTransaction({ merchantId, currency, amountMinor: 120_000, createdAt: daysAgo(10) });
  await backend.addCase({ merchantId, kind: 'aml', riskTier: 'high', score: 91 });

  await openApp(`/home?currency=${currency}`);
  await screen.findAllByText(`${currency} 12.50`);
  await screen.findByText('High-risk AML');

  fireEvent.press(screen.getByRole('radio', { name: '30 days' }));
  await screen.findAllByText(`${currency} 1,212.50`);
  await waitFor(async () => expect(await storedText()).toContain('121250'));
  expect(await storedText()).not.toContain('aml');

  network.isOffline = true;
  await launchApp(`/home?period=30d&currency=${currency}`);
  expect(await screen.findByText(/Offline.*as of/)).toBeVisible();
  expect(screen.getAllByText(`${currency} 1,212.50`)).not.toHaveLength(0);
  expect(screen.queryByText('High-risk AML')).toBeNull();
});
