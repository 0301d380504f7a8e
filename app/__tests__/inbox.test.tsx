import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  ACCOUNTS,
  backend,
  dropSockets,
  launchApp,
  network,
  openApp,
  openLink,
  signInAs,
  storedText,
} from '../jest/app';

async function openThread() {
  const merchant = await backend.addMerchant();
  await backend.addMessage({ merchantId: merchant.id, body: 'Hello' });
  const agent = await openApp(`/inbox/${merchant.id}`, ACCOUNTS.support);
  await screen.findByText('Hello');
  const onServer = async (reader = agent) =>
    (await reader.get(`/conversations/${merchant.id}/messages`)).items.map(({ body }) => body).reverse();
  return { id: merchant.id, agent, onServer };
}

function reply(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function goOffline() {
  network.isOffline = true;
  dropSockets();
  await screen.findByText(/Replies are queued/);
}

const expectSent = (count) => waitFor(() => expect(screen.getAllByText(/^You .* Sent$/).length).toBe(count));

test('A and B queued, A’s ack lost, then C: each arrives once and in order', async () => {
  const { id, onServer } = await openThread();
  network.losesFrame = ({ type }) => type !== 'ready';
  reply('A');
  reply('B');
  await waitFor(async () => expect(await onServer()).toEqual(['Hello', 'A']));

  await goOffline();
  await backend.addMessage({ merchantId: id, body: 'Missed' });
  Object.assign(network, { isOffline: false, losesFrame: null });
  await expectSent(2);
  reply('C');
  await expectSent(3);

  const all = ['Hello', 'A', 'Missed', 'B', 'C'];
  expect(await onServer()).toEqual(all);
  await screen.findByText('Missed');
  const shown = screen.getAllByText(/^(Hello|Missed|A|B|C)$/).map(({ props }) => props.children);
  expect(shown.reverse()).toEqual(all);
});

test('a cold start with no network shows the thread, its queued reply and its draft', async () => {
  const { id, onServer } = await openThread();
  await goOffline();
  reply('Waiting');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half typed');
  await waitFor(async () => expect(await storedText()).toMatch(/"body":"Hello"/));

  await launchApp(`/inbox/${id}`);
  expect(await screen.findByText(/Data as of/)).toBeVisible();
  for (const text of ['Hello', 'Waiting', 'Queued']) expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByDisplayValue('Half typed')).toBeVisible();

  network.isOffline = false;
  await expectSent(1);
  expect(await onServer()).toEqual(['Hello', 'Waiting']);
});

async function expireWithQueuedReply(text) {
  const thread = await openThread();
  await goOffline();
  reply(text);
  await thread.agent.post('/auth/logout');
  network.isOffline = false;
  await screen.findByText('Session expired');
  return { ...thread, reader: await backend.signIn() };
}

test('a reply outlives its session, and is sent when the same admin signs in', async () => {
  const { onServer, reader } = await expireWithQueuedReply('Held back');
  expect(await onServer(reader)).toEqual(['Hello']);
  await signInAs(ACCOUNTS.support);
  await waitFor(async () => expect(await onServer(reader)).toEqual(['Hello', 'Held back']));
});

test('another admin neither sees nor sends it', async () => {
  const { id, onServer, reader } = await expireWithQueuedReply('Never sent');
  await signInAs(ACCOUNTS.admin);
  await screen.findByRole('tab', { name: 'Home' });
  act(() => openLink(`/inbox/${id}`));
  await screen.findByText('Hello');
  reply('Mine');
  await expectSent(1);

  expect(screen.queryByText('Never sent')).toBeNull();
  expect(await storedText()).not.toContain('Never sent');
  expect(await onServer(reader)).toEqual(['Hello', 'Mine']);
});

test('a refused reply shows why, with Retry and Delete', async () => {
  network.isOffline = true;
  await openApp('/inbox/mer_unknown', ACCOUNTS.support);
  await screen.findByText(/Replies are queued/);
  reply('To nobody');
  network.isOffline = false;

  await screen.findByText('Failed · No such conversation');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByText('Queued');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await waitFor(async () => expect(await storedText()).not.toContain('To nobody'));
});
