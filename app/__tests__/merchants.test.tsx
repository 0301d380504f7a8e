import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, daysAgo, network, openApp, uniqueId } from '../jest/app';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const someDigits = () => String(Math.floor(100_000 + Math.random() * 900_000));

async function chooseCountry(name) {
  await press(/^Country/);
  type('Search', name);
  await press(name, 'radio');
  await waitFor(() => expect(screen.queryByLabelText('Search')).not.toBeOnTheScreen());
}

test('adds a merchant once, even when the first reply is lost', async () => {
  const name = uniqueId('Fern');
  const admin = await openApp('/merchants');
  await press('Add merchant');

  type('Legal name', `${name} Ltd`);
  type('Trading name', name);
  type('Email', `${name}@bluefern.example`);
  type('Phone', '12');
  await chooseCountry('United Kingdom');
  await screen.findByText(/Enter a phone number of that country/);

  const digits = someDigits();
  type('Phone', `07400 ${digits} ext. 12`);
  await screen.findByText(/Leave out extension 12/);

  type('Phone', `07400 ${digits}`);
  network.losesReply = ({ method }) => method === 'post';
  await press('Save');
  await screen.findByText(/Can’t reach the server/);
  expect(screen.getByLabelText('Trading name')).toHaveDisplayValue(name);

  network.losesReply = null;
  fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));
  expect(await screen.findByRole('heading', { name })).toBeVisible();
  const { items } = await admin.get(`/merchants?q=${name}`);
  expect(items.filter(({ tradingName }) => tradingName === name)).toMatchObject([
    { status: 'draft', phone: `+447400${digits}` },
  ]);
});

async function saveTwinOf({ email, tradingName }, name) {
  await press('Add merchant');
  type('Legal name', name);
  type('Trading name', name);
  type('Email', email.toUpperCase());
  type('Phone', `07400 ${someDigits()}`);
  await chooseCountry('United Kingdom');
  await press('Save');
  await screen.findByText(`${tradingName} already has this email.`);
}

test('warns of a merchant with the same email, and opens it or goes on', async () => {
  const name = uniqueId('Twin');
  const existing = await backend.addMerchant({ email: `${uniqueId('jo')}@twin.example` });
  const admin = await openApp('/merchants');
  const countWithEmail = async () => (await admin.get(`/merchants?q=${existing.email}`)).total;

  await saveTwinOf(existing, name);
  await press(`Open ${existing.tradingName}`);
  await press('Discard');
  await screen.findByRole('heading', { name: existing.tradingName });
  expect(await countWithEmail()).toBe(1);

  await press('Back');
  await saveTwinOf(existing, name);
  fireEvent.press(await screen.findByRole('button', { name: 'Save anyway', disabled: false }));
  await screen.findByRole('heading', { name });
  expect(await countWithEmail()).toBe(2);
});

test('a stored number is read again when its country is corrected, unless the admin keeps it', async () => {
  const { id } = await backend.addMerchant({ country: 'GB', phone: '030 1234 5678' });
  const admin = await openApp(`/merchants/${id}`);
  await press('Edit');
  await chooseCountry('Austria');
  await press('Keep +44 301 234 5678');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+44 301 234 5678');

  await chooseCountry('Germany');
  await screen.findByText('Will be saved as +49 30 12345678');
  await press('Save');
  await waitFor(async () =>
    expect(await admin.get(`/merchants/${id}`)).toMatchObject({ country: 'DE', phone: '+493012345678' }),
  );
});

test('clearing the plan says that it ends the subscription, and does', async () => {
  const planId = uniqueId('plan');
  await backend.ingest('plans', {
    id: planId,
    name: 'Kiosk',
    priceMinor: 1500,
    interval: 'month',
    active: true,
  });
  const { id } = await backend.addMerchant({ planId });
  await backend.ingest('subscriptions', { merchantId: id, planId, status: 'active', renewsAt: daysAgo(-9) });
  const admin = await openApp(`/merchants/${id}`);
  await press('Edit');
  const clear = await screen.findByRole('button', { name: 'Clear Plan' });
  expect(screen.queryByText(/This ends the/)).not.toBeOnTheScreen();

  fireEvent.press(clear);
  await screen.findByText(/This ends the Kiosk subscription \(£15.00/);
  await press('Save');
  await waitFor(async () =>
    expect(await admin.get(`/merchants/${id}/subscription`)).toMatchObject({ status: 'cancelled' }),
  );
});

test('the country picker opens at the commonest country in use', async () => {
  await backend.addMerchant();
  await openApp('/merchants');
  await press('Add merchant');
  await press('Country');
  await screen.findByText('In use');
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('United Kingdom');
});
