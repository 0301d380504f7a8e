import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { DateInput } from '@/components/forms/DateInput';
import { SheetBody } from '@/components/sheets/SheetBody';
import { backend, openApp } from '../jest/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a sheet opened from a menu appears', async () => {
  await openApp(`/merchants/${(await backend.addMerchant()).id}`);
  await press('More actions');
  await press(/^Send payment link/);
  expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
});

test('the field being typed in is scrolled into what the keyboard leaves of a sheet', () => {
  const field = { measureLayout: (_content, report) => report(0, 400, 350, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<SheetBody>{null}</SheetBody>);
  const body = screen.UNSAFE_getByType(ScrollView);
  const resize = (height) => fireEvent(body, 'layout', { nativeEvent: { layout: { height } } });
  const scrollTo = body.instance.scrollTo.mockClear();

  resize(600);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(250);
  const [{ y }] = scrollTo.mock.lastCall;
  expect(y).toBeLessThan(400);
  expect(y + 250).toBeGreaterThan(450);
});

test('a calendar that is open outlasts a redraw of its form', async () => {
  const onChange = jest.fn();
  const input = () => <DateInput label="Day" value="2027-01-06" onChange={(day) => onChange(day)} />;
  render(input());
  await press(/^Day/);
  screen.rerender(input());

  const dialogs = DateTimePickerAndroid.open.mock.calls;
  expect(dialogs).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  const calendar = dialogs[0]?.[0] ?? screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => calendar.onValueChange({}, new Date(2027, 1, 14)));
  expect(onChange).toHaveBeenCalledWith('2027-02-14');
});
