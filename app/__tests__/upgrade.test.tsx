import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, launchApp, storedText, storeSession, uniqueId } from '../jest/app';

// The keys and values here are as release 0.1.0 wrote them. Never change them to suit a later one.

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function launchWithUnsent({ session }, path, entries) {
  await storeSession(session);
  for (const [key, value] of Object.entries(entries)) {
    await AsyncStorage.setItem(`unsent|${session.server}|${session.user.id}|${key}`, value);
  }
  await launchApp(path);
}

async function withUnsettledRefund(meanwhile) {
  const admin = await backend.signIn();
  const { id } = await backend.addTransaction({ merchantId: (await backend.addMerchant()).id });
  const link = `/transactions/${id}`;
  const key = uniqueId('key');
  const refundUnder = (used) =>
    admin.post(`${link}/refunds`, { amountMinor: 2000, reason: 'Returned' }, { 'idempotency-key': used });
  await meanwhile?.(refundUnder, key);
  await launchWithUnsent(admin, link, {
    [`refund|${key}`]: `{"amountMinor":2000,"reason":"Returned","transactionId":"${id}","merchantName":"Shop","currency":"GBP","key":"${key}","sentAt":1784120400000}`,
  });
  await press('Review');
  return async () => (await admin.get(link)).refunds;
}

describe('an unsettled refund of release 0.1.0', () => {
  test('that was made shows its outcome', async () => {
    const refunds = await withUnsettledRefund((refundUnder, key) => refundUnder(key));
    await screen.findByRole('heading', { name: 'Refund went through' });
    expect(await refunds()).toHaveLength(1);
  });

  test('that was lost can be sent again whole', async () => {
    const refunds = await withUnsettledRefund();
    await press('Send again');
    await screen.findByText('Refund went through');
    expect(await refunds()).toMatchObject([{ amountMinor: 2000, reason: 'Returned' }]);
  });

  test('that was lost and redone shows the other refund, though it holds no balance', async () => {
    await withUnsettledRefund((refundUnder) => refundUnder(uniqueId('key')));
    await screen.findByText('This payment has changed');
    expect(screen.queryByRole('button', { name: 'Send again' })).not.toBeOnTheScreen();
  });
});

test('the unsent replies of release 0.1.0 are sent in order, and its failed reply and draft are kept', async () => {
  const admin = await backend.signIn();
  const { id } = await backend.addMerchant();
  await backend.addMessage({ merchantId: id, body: 'Hello' });
  await launchWithUnsent(admin, `/inbox/${id}`, {
    [`outbox|message|chat_b${id}`]: `{"clientId":"chat_b${id}","conversationId":"${id}","body":"Second","position":1784120400002,"state":"queued","attempts":0}`,
    [`outbox|message|chat_a${id}`]: `{"clientId":"chat_a${id}","conversationId":"${id}","body":"First","position":1784120400001,"state":"queued","attempts":1}`,
    [`outbox|message|chat_c${id}`]: `{"clientId":"chat_c${id}","conversationId":"${id}","body":"Given up","position":1784120400003,"state":"failed","attempts":5,"problem":"Try again later"}`,
    [`outbox|draft|${id}`]: `["${id}","Half typed"]`,
  });

  const onServer = async () =>
    (await admin.get(`/conversations/${id}/messages`)).items.map(({ body }) => body);
  await waitFor(async () => expect(await onServer()).toEqual(['Second', 'First', 'Hello']));
  expect(await screen.findByText('Given up')).toBeVisible();
  expect(screen.getByDisplayValue('Half typed')).toBeVisible();
});

test('card numbers in the replies and drafts that release 0.1.0 left on the device are masked there', async () => {
  const { id } = await backend.addMerchant();
  await backend.addMessage({ merchantId: id });
  await launchWithUnsent(await backend.signIn(), `/inbox/${id}`, {
    [`outbox|message|chat_${id}`]: `{"clientId":"chat_${id}","conversationId":"${id}","body":"Is it 4242 4242 4242 4242?","position":1,"state":"failed","attempts":5}`,
    [`outbox|draft|${id}`]: `["${id}","Or 5555555555554444"]`,
  });
  await screen.findByText('Is it •••• •••• •••• 4242?');
  await waitFor(async () => expect(await storedText()).not.toMatch(/4242 4242|55555555/));
  expect(await storedText()).toContain('Or ••••••••••••4444');
});
