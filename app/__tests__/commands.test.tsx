import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, daysAgo, openApp, quitApp, storedText, uniqueId } from '../jest/app';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const sees = async (text) => expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
const REASON = /This record is locked for review/;

// Refusals about three records would be an outage on the server that other tests share.
afterEach(async () => {
  const admin = await backend.signIn();
  for (const { id } of (await admin.get('/commands?state=refused')).items)
    await admin.post(`/commands/${id}/give-up`, { reason: 'The test is over' });
});

test('a merchant says that its change was refused, and that the two differ once it is given up', async () => {
  const merchant = await backend.addMerchant();
  const { id } = merchant;
  const admin = await openApp(`/merchants/${id}`);
  await admin.patch(`/merchants/${id}`, { legalName: 'Quay #refuse', version: 1 });
  await sees('Refused by the platform');
  await sees(REASON);
  await backend.ingest('merchants', merchant);

  await press(/^View what has not/);
  await sees(/Ltd → Quay #refuse/);
  await press('Give up');
  await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Legal has it');
  const confirm = () => screen.getAllByRole('button', { name: 'Give up' }).at(-1);
  await waitFor(() => expect(confirm()).toBeEnabled());
  await fireEvent.press(confirm());
  await sees('Given up');
  await press('Back');
  await sees('The console and the platform differ');
  await press('History', 'tab');
  await sees(/^Gave up/);
  await sees(/sent .* Ltd, kept Quay #refuse/);
});

test('a back-office record says that its change is waiting', async () => {
  const admin = await backend.signIn();
  const { id } = await admin.post('/plans', { name: 'Kiosk #pending', priceMinor: 900, interval: 'month' });
  await openApp(`/plans/${id}`);
  await sees('Not on the platform yet');
  await sees(/Add plan/);
});

test('a case says that its decision was refused, and the device keeps none of that', async () => {
  const { id } = await backend.addCase({ merchantId: (await backend.addMerchant()).id, kind: 'aml' });
  const admin = await openApp(`/compliance/${id}`);
  await admin.post(`/compliance/${id}/decision`, { decision: 'approve', reason: '#refuse' });
  await sees(REASON);
  await press(/^View what has not/);
  await sees('case.decided');
  await quitApp();
  expect(await storedText()).not.toContain(id);
});

test('a refused reply is not shown as sent, and a draft is stored without its card number', async () => {
  const { id } = await backend.addMerchant();
  await backend.addMessage({ merchantId: id });
  await openApp(`/inbox/${id}`);
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Is it 4242 4242 4242 4242? #refuse');
  await waitFor(async () => expect(await storedText()).toContain('•••• 4242'));
  expect(await storedText()).not.toContain('4242 4242');

  await press('Send');
  await sees(/^You · .* · Refused$/);
  await sees('Is it •••• •••• •••• 4242? #refuse');
});

test('closing says that it ends the subscription, and then nothing is offered for sending', async () => {
  const planId = uniqueId('plan');
  await backend.ingest('plans', {
    id: planId,
    name: 'Kiosk',
    priceMinor: 1500,
    interval: 'month',
    active: true,
  });
  const { id } = await backend.addMerchant();
  await backend.ingest('subscriptions', { merchantId: id, planId, status: 'active', renewsAt: daysAgo(-9) });
  await openApp(`/merchants/${id}?tab=subscription`);

  await press('More actions');
  await press(/^Close account/);
  await sees('This ends the Kiosk subscription (£15.00 a month)');
  await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Ceased trading');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Close account' })).toBeEnabled());
  await press('Close account');
  await sees('Cancelled');

  await press('More actions');
  await sees('Reinstate');
  expect(screen.queryAllByText(/^Send /)).toHaveLength(0);
});

test('a payment link’s sheet gives the refusal, and then learns that the link was made', async () => {
  const { id } = await backend.addMerchant();
  const admin = await openApp(`/merchants/${id}`);
  const link = await admin.post(`/merchants/${id}/payment-links`, {
    amountMinor: 1250,
    description: 'Reader #refuse',
  });
  await press('Payments setup', 'tab');
  await press(/Reader #refuse/);
  await sees(/refused to make the link/);

  await admin.post(`/commands/${link.id}/retry`, undefined, { 'x-test-minutes-ago': '-11' });
  await sees(new RegExp(`^http.*${link.id}`));
  await sees(/the demo keeps its mail/);
});
