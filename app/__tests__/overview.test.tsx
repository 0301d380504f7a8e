import { screen, waitFor } from '@testing-library/react-native';
import { backend, openApp, openLink, storedText } from '../jest/app';

test("a merchant's notes are kept for offline use, and nothing of their cases is", async () => {
  const { id: merchantId } = await backend.addMerchant({ published: true });
  await backend.ingest('payment-setups', {
    merchantId,
    processorAccountId: 'acct_1',
    chargesEnabled: true,
    payoutsEnabled: true,
  });
  const { id } = await backend.addCase({ merchantId, kind: 'aml' });
  const colleague = await backend.signIn();
  await colleague.post(`/compliance/${id}/notes`, { body: 'Asked for statements' });

  await openApp(`/compliance/${id}`);
  await screen.findByText('Asked for statements');
  openLink(`/merchants/${merchantId}`);
  await screen.findByText('AML review is open');
  expect(screen.getByText('Can take payments')).toBeOnTheScreen();

  await colleague.post(`/merchants/${merchantId}/notes`, { body: 'Closed on Mondays' });
  await waitFor(async () => expect(await storedText()).toContain('Closed on Mondays'));
  expect(await storedText()).not.toMatch(new RegExp(`${id}|Asked for statements`));
});
