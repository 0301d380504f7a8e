import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { backend, openApp } from '../jest/app';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('hands a phone number to the dialler and a payment link to the share sheet', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { id } = await backend.addMerchant();
  const admin = await openApp(`/merchants/${id}`);

  await press(/\+44 7400 123456/, 'link');
  expect(openUrl).toHaveBeenCalledWith('tel:+447400123456');

  const link = { id: `link_${id}`, amountMinor: 1250, description: 'Paper rolls' };
  const { url } = await admin.post(`/merchants/${id}/payment-links`, link);
  await press('Payments setup', 'tab');
  await press(/Paper rolls/);
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: url });
});
