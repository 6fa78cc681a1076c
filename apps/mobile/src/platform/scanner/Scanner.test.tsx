import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import '../../i18n';
import { Scanner } from './Scanner';

jest.mock('../../store/connection', () => ({ useOnline: () => true }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

const ask = jest.fn();
const onRead = jest.fn();

async function openScanner(permission: { granted: boolean; canAskAgain?: boolean }) {
  (useCameraPermissions as jest.Mock).mockReturnValue([permission, ask, jest.fn()]);
  render(<Scanner onRead={onRead} />);
  await act(() => Promise.resolve());
}

afterEach(() => jest.clearAllMocks());

test('a QR that stays in view is read once, and another one still is', async () => {
  await openScanner({ granted: true });
  for (const data of ['first', 'first', 'second', 'first', 'second'])
    fireEvent(screen.getByTestId('scanner-camera'), 'barcodeScanned', { data });
  expect(onRead.mock.calls).toEqual([['first'], ['second']]);
});

test('after a refusal the camera stays off and can be asked for again', async () => {
  await openScanner({ granted: false, canAskAgain: true });
  expect(screen.queryByTestId('scanner-camera')).toBeNull();
  fireEvent.press(screen.getByTestId('scanner-allow'));
  expect(ask).toHaveBeenCalledTimes(1);
});

test('once the phone will not ask again, the button leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner({ granted: false, canAskAgain: false });
  fireEvent.press(screen.getByTestId('scanner-allow'));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(ask).not.toHaveBeenCalled();
});

test('a camera that does not start points to the typed code', async () => {
  await openScanner({ granted: true });
  fireEvent(screen.getByTestId('scanner-camera'), 'mountError');
  expect(screen.getByTestId('scanner-broken')).toHaveTextContent(/kodu elle girin/);
});
