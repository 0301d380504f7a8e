import { fireEvent, screen } from '@testing-library/react-native';
import { network, openApp, uniqueId } from '../jest/app';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('adds a merchant once, even when the first reply is lost', async () => {
  const name = uniqueId('Fern');
  const admin = await openApp('/merchants');
  await press('Add merchant');

  type('Legal name', 'BF Holdings Ltd');
  type('Trading name', name);
  type('Email', 'hello@bluefern.example');
  type('Phone', '12');
  await press('Country');
  type('Search', 'united king');
  await press('United Kingdom', 'radio');
  await screen.findByText(/Enter a phone number of that country/);

  type('Phone', '07400 123456');
  network.losesReply = ({ method }) => method === 'post';
  await press('Save');
  await screen.findByText(/Can’t reach the server/);
  expect(screen.getByLabelText('Trading name')).toHaveDisplayValue(name);

  network.losesReply = null;
  fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));
  expect(await screen.findByRole('heading', { name })).toBeVisible();
  const { items } = await admin.get(`/merchants?q=${name}`);
  expect(items.filter(({ tradingName }) => tradingName === name)).toMatchObject([
    { status: 'draft', phone: '+447400123456' },
  ]);
});
