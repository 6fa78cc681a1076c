import type { User } from '@freight-match/core';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { Provider } from 'react-redux';
import * as mockPhone from '../../test/tracking-phone';
import { phone, resetPhone } from '../../test/tracking-phone';
import { TrackingEffects } from '../effects/TrackingEffects';
import '../i18n';
import { createStore } from '../store/create-store';
import { server } from '../store/server';
import { UserContext } from '../store/session';
import { ConfirmHost } from '../ui/confirm';
import { SharingStatus, StartTrip } from '.';

jest.mock('expo-location', () => mockPhone.location);
jest.mock('expo-task-manager', () => mockPhone.taskManager);
jest.mock('expo-background-task', () => mockPhone.backgroundTask);
jest.mock('expo-secure-store', () => mockPhone.secureStore);
jest.mock('@react-native-async-storage/async-storage', () => mockPhone.asyncStorage);

let shipment: { id: string; status: string };
let store: ReturnType<typeof createStore>;

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone();
  Object.assign(phone.permissions, { foreground: false, background: false });
  shipment = { id: 'first', status: 'loaded' };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    if (String(url).endsWith('/start')) shipment.status = 'in_transit';
    return new Response(JSON.stringify(shipment));
  });
  jest.mocked(AppState.addEventListener).mockClear();
  store = createStore();
  render(
    <Provider store={store}>
      <UserContext value={{ id: 'ali' } as User}>
        <TrackingEffects />
        <StartTrip shipment={shipment} />
        <SharingStatus shipment={shipment} />
        <ConfirmHost />
      </UserContext>
    </Provider>,
  );
});

const press = async (testId: string) => fireEvent.press(await screen.findByTestId(testId));

const returnToApp = () =>
  act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

async function startWithPermission(): Promise<void> {
  await press('start-trip');
  await press('confirm-yes');
  await screen.findByTestId('sharing-on');
}

it('asks for the foreground, gives the reason, asks for the background, and then starts', async () => {
  await press('start-trip');
  await screen.findByText('Ekran kapalıyken de konum gerekli');
  expect(phone.prompts).toEqual(['foreground']);

  await press('confirm-yes');
  await screen.findByTestId('sharing-on');
  expect(phone.prompts).toEqual(['foreground', 'background']);
  expect(shipment.status).toBe('in_transit');
  expect(phone.updates).not.toBeNull();
});

it.each([
  ['Konum izni verilmedi', { answers: { foreground: false } }],
  ['Arka planda konum izni verilmedi', { answers: { background: false }, isExplained: true }],
  ['Yalnızca yaklaşık konuma izin verildi', { permissions: { precise: false } }],
  ['Telefonun konumu kapalı', { permissions: { services: false }, isExplained: true }],
])(
  'blocks the trip with "%s"',
  async (title, how: { answers?: object; permissions?: object; isExplained?: boolean }) => {
    Object.assign(phone.answers, how.answers);
    Object.assign(phone.permissions, how.permissions);
    await press('start-trip');
    if (how.isExplained) await press('confirm-yes');

    await screen.findByText(title);
    expect(shipment.status).toBe('loaded');
    expect(phone.updates).toBeNull();
  },
);

it("gives this system's steps and opens Settings, and lets go once location is allowed there", async () => {
  phone.answers.foreground = false;
  await press('start-trip');
  await screen.findByText(Platform.OS === 'ios' ? /“Her Zaman”ı seçin/ : /İzinler > Konum/);
  await press('open-settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  Object.assign(phone.permissions, { foreground: true, background: true });
  await returnToApp();
  await waitFor(() => expect(screen.queryByTestId('location-guidance')).toBeNull());
});

it('shares although the reply to Start trip is lost', async () => {
  jest.mocked(fetch).mockRejectedValueOnce(new TypeError('Network request failed'));
  await startWithPermission();
  expect(phone.updates).not.toBeNull();
});

it('starts the updates again on each return to the app', async () => {
  await startWithPermission();
  phone.updates = null;
  await returnToApp();
  await waitFor(() => expect(phone.updates).not.toBeNull());
});

it('stops sharing when the owner confirms the delivery', async () => {
  await startWithPermission();
  shipment.status = 'delivered';
  await act(async () => void store.dispatch(server.util.invalidateTags(['shipments'])));
  await screen.findByTestId('sharing-off');
  expect(phone.updates).toBeNull();
});
