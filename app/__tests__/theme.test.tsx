import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { openApp, setWindow } from '../jest/app';

test('the theme reaches native text, and a tablet trades the tab bar for the sidebar', async () => {
  await openApp('/settings');
  expect(StyleSheet.flatten(screen.getByRole('heading', { name: 'Settings' }).props.style)).toMatchObject({
    fontFamily: 'PlusJakartaSans-Bold',
    fontSize: 21,
    lineHeight: 28,
    color: 'rgba(17, 24, 39, 1)',
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: 'rgba(230, 234, 242, 1)',
  });

  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  act(() => setWindow(1180, 820));
  expect(screen.queryByRole('tab', { name: 'More' })).toBeNull();
  expect(screen.getByRole('link', { name: 'Settings' })).toBeSelected();
});
