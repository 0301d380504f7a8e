import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, DEMO_CODE, openApp, openLink } from '../jest/app';
import { webViewMessages } from '../jest/web-view';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function openCase(fields) {
  const { id: merchantId } = await backend.addMerchant();
  const record = await backend.addCase({ merchantId, ...fields });
  return { record, officer: await openApp(`/compliance/${record.id}`) };
}

test('rejects a case with a reason and a fresh code, and stores none of it on the device', async () => {
  const { record, officer } = await openCase({ kind: 'aml', reasons: ['Structured deposits'] });
  await officer.ageMfa();
  await press('Reject: concern confirmed');
  const save = () => screen.getAllByRole('button', { name: 'Reject' }).at(-1);
  await screen.findByLabelText('Reason');
  expect(save()).toBeDisabled();

  await type('Reason', 'Funds of unknown origin');
  await waitFor(() => expect(save()).toBeEnabled());
  fireEvent.press(save());
  await type('6-digit code', DEMO_CODE);
  await screen.findByText(`Rejected by ${officer.session.user.name}`);

  // The merchant is stored, which shows that the cache was written after the case was read.
  openLink(`/merchants/${record.merchantId}`);
  await waitFor(async () => expect(await stored()).toContain(`${record.merchantId}@example.com`));
  expect(await stored()).not.toMatch(new RegExp(`${record.id}|Structured deposits|unknown origin`));
});

test('hands a document’s bytes, and no token, to an incognito web view that goes nowhere else', async () => {
  const base64 = Buffer.from([0, 255, 128, 37, 80]).toString('base64');
  const file = { name: 'passport.pdf', contentType: 'application/pdf' };
  await openCase({ documents: [{ id: 'passport', ...file, contentBase64: base64 }] });
  await press(/passport.pdf/);

  const view = await screen.findByLabelText('passport.pdf');
  const viewerUrl = `${backend.url}/document-viewer/`;
  expect(view.props.incognito).toBe(true);
  expect(view.props.source).toEqual({ uri: viewerUrl });
  expect(view.props.onShouldStartLoadWithRequest({ url: viewerUrl })).toBe(true);
  expect(view.props.onShouldStartLoadWithRequest({ url: `${backend.url}/` })).toBe(false);

  fireEvent(view, 'message', { nativeEvent: { data: 'ready' } });
  expect(JSON.parse(webViewMessages.at(-1))).toEqual({ ...file, base64 });
  fireEvent(view, 'message', { nativeEvent: { data: 'unreadable' } });
  await screen.findByText(/is not the PDF file that it claims to be/);
});
