import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PagedList } from '@/components';
import { queryClient } from '@/services/query-cache';
import { endSession } from '@/services/session';
import { backend, launchApp, network, openApp, storedText, uniqueId } from '../jest/app';

const box = () => screen.getByLabelText('Name, email, phone or ID');

function type(text) {
  fireEvent(box(), 'change', { nativeEvent: { text } });
  fireEvent.changeText(box(), text);
}

test('typing leaves the list alone until the pause, and the box is never replaced', async () => {
  const word = uniqueId('fern');
  const { tradingName } = await backend.addMerchant({ tradingName: `Blue ${word}` });
  // The socket's news would draw the list again at any moment.
  network.losesFrame = () => true;
  await openApp(`/merchants?q=${word}`);
  await screen.findByText('1 merchant');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const field = box();

  // A component gets a new props object whenever its parent draws it again.
  const drawnWith = () => screen.UNSAFE_getByType(PagedList).props;
  const before = drawnWith();
  for (const typed of [' ', ' b', ' bl', ' blu']) {
    type(word + typed);
    expect(box()).toHaveDisplayValue(word + typed);
    expect(drawnWith() === before).toBe(true);
  }

  await screen.findAllByText('Blu');
  expect(drawnWith() === before).toBe(false);
  expect(screen.getByText(tradingName)).toBeVisible();
  expect(box() === field).toBe(true);
});

test('recents and an opened merchant outlast a restart offline, and not the session', async () => {
  const word = uniqueId('harbour');
  const { tradingName } = await backend.addMerchant({ tradingName: `${word} Bakery` });
  await openApp(`/merchants?q=${word}`);
  fireEvent.press(await screen.findByText(tradingName));
  await screen.findByRole('heading', { name: tradingName });
  await waitFor(async () => expect(await storedText()).toContain(`${tradingName} Ltd`));

  network.isOffline = true;
  await launchApp('/merchants');
  await screen.findByText('Recently opened');
  fireEvent.press(screen.getByText(word));
  await screen.findByText(/Searched only the .*saved on this device/);
  await waitFor(() => expect(screen.getAllByTestId('highlight')[0]).toHaveTextContent(word));

  await endSession('expired');
  expect(await storedText()).not.toContain(word);
});

test('a search that holds a card number is not remembered', async () => {
  await openApp('/merchants');
  await screen.findByLabelText('Name, email, phone or ID');
  for (const text of ['quayside', 'card 4242 4242 4242 4242'])
    fireEvent(box(), 'submitEditing', { nativeEvent: { text } });
  await waitFor(async () => expect(await storedText()).toContain('quayside'));
  expect(await storedText()).not.toContain('4242 4242');
});

test('a partial match says which words it left out, offline too', async () => {
  await backend.addMerchant({ tradingName: 'Zanzibar Imports' });
  await openApp('/merchants?q=the%20zanzibar%20qqqq');
  await screen.findAllByText('Without “the”, “qqqq”');
  expect(screen.getByText(/with some of the words/)).toBeVisible();

  network.isOffline = true;
  type('zanzibar imports zzzz');
  await screen.findByText(/Searched only the .*saved on this device/);
  await screen.findAllByText('Without “zzzz”');
});
