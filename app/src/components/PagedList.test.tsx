import '@/locales';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PagedList } from './PagedList';

jest.useFakeTimers();

const listOf = (letters, key = 'all') => (
  <PagedList
    list={{ key, data: [...letters], error: null, refetch: async () => undefined }}
    keyOf={(letter) => letter}
    renderItem={(letter, index) => <Text testID="row">{`${index}${letter}`}</Text>}
    empty={null}
  />
);

const drawn = () =>
  screen
    .getAllByTestId('row')
    .map(({ props }) => props.children)
    .sort()
    .join(' ');

test('no row moves under a finger, and the change shows soon after it lifts', async () => {
  render(listOf('ab'));
  fireEvent(await screen.findByText('0a'), 'touchStart');
  screen.rerender(listOf('xb'));
  act(() => jest.advanceTimersByTime(1000));
  expect(drawn()).toBe('0a 1b');

  fireEvent(screen.getByText('0a'), 'touchEnd');
  act(() => jest.advanceTimersByTime(1000));
  expect(drawn()).toBe('0x 1b');
});

test('the rows of other filters replace those under a finger', async () => {
  render(listOf('ab'));
  fireEvent(await screen.findByText('0a'), 'touchStart');
  screen.rerender(listOf('xb', 'filtered'));
  expect(drawn()).toBe('0x 1b');
});
