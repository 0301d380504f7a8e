import { fireEvent, screen } from '@testing-library/react-native';
import { backend, daysAgo, openApp, uniqueId } from '../jest/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a visit that was missed is Overdue', async () => {
  const { id: merchantId } = await backend.addMerchant();
  const admin = await backend.signIn();
  const threeDaysAgo = { 'x-test-minutes-ago': `${3 * 24 * 60}` };
  const { id } = await admin.post('/installations', { merchantId, scheduledAt: daysAgo(2) }, threeDaysAgo);

  await openApp(`/installations/${id}`);
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('a withdrawn plan is neither chosen nor offered for an invitation', async () => {
  const [withdrawn, offered] = ['withdrawn', 'offered'].map(uniqueId);
  const plan = (id) => ({ id, name: id, priceMinor: 900, interval: 'month', active: id === offered });
  await backend.ingest('plans', plan(withdrawn), plan(offered));
  const { id } = await backend.addMerchant({ planId: withdrawn });

  await openApp(`/merchants/${id}`);
  await press('More actions');
  await press(/^Send subscription email/);
  await screen.findByRole('button', { name: /^Plan/ });
  await press('Send');
  await screen.findByText('Choose a plan');
  await press(/^Plan/);
  await screen.findByRole('radio', { name: new RegExp(offered) });
  expect(screen.queryAllByRole('radio', { name: new RegExp(withdrawn) })).toHaveLength(0);
});
