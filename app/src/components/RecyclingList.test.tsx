import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from './RecyclingList';

const listOf = (data) => (
  <RecyclingList data={data} renderItem={({ item }) => <Text>{item.toUpperCase()}</Text>} />
);

jest.useFakeTimers();

test('a row that is measured after it has gone breaks nothing', async () => {
  render(listOf(['a', 'b', 'c']));
  let holder = await screen.findByText('C');
  while (!holder.props.onLayout) holder = holder.parent;
  const { onLayout } = holder.props;

  screen.rerender(listOf(['a']));
  act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 90 } } }));

  expect(screen.getByText('A')).toBeOnTheScreen();
  expect(screen.queryByText('C')).not.toBeOnTheScreen();
});
