import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import '@/locales';
import { ShareCsvButton } from './ExportButton';
import { showToast } from './Toast';

jest.mock('./Toast');

test('a file that a phone could not hold is called off, with the reason', async () => {
  const calledOff = [];
  async function make({ signal, onDownloadProgress }) {
    for (const loaded of [50e6, 51e6, 52e6]) {
      onDownloadProgress({ loaded });
      calledOff.push(signal.aborted);
    }
    throw new Error('canceled');
  }
  render(<ShareCsvButton offers={[{ title: 'All', make }]} />);
  fireEvent.press(screen.getByRole('button'));

  await waitFor(() => expect(screen.getByRole('button')).toBeEnabled());
  expect(calledOff).toEqual([false, true, true]);
  expect(showToast.mock.calls).toEqual([['The file is over 50 MB. Narrow the list first.', 'error']]);
});
