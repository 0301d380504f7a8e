import { fireEvent, screen } from '@testing-library/react-native';
import { SubscriptionServiceContext } from '@/services/subscriptions';
import { localSubscriptionService } from '@/services/subscriptions/local';
import { openApp } from '../jest/app';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('adds a coupon through the subscription service, with each refusal at its field', async () => {
  const spring = { id: 'c_1', code: 'SPRING', percentOff: 10, amountOffMinor: null, expiresAt: null };
  const service = localSubscriptionService({ coupons: [{ ...spring, active: true, version: 1 }] });
  await openApp('/coupons', undefined, (props) => <SubscriptionServiceContext value={service} {...props} />);
  await screen.findByText('10% off');

  await press('Add coupon');
  type('Code', 'spring');
  type('Percent off', '12.5');
  await press('Save');
  await screen.findByText('Use a whole percentage from 1 to 100');
  type('Percent off', ' 25% ');
  await press('Save');
  await screen.findByText('Another coupon has this code');
  type('Code', 'SUMMER');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Coupon' })).toBeVisible();
  expect((await service.coupons.list({ q: 'summer' })).items).toMatchObject([{ percentOff: 25 }]);
});
