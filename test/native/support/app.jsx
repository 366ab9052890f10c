// The whole app on the running stack, worked as a member would work it.
import { format } from 'node:util';
import { englishTranslator as t } from '@haatbaat/domain/translator.js';
import { createApp } from '@haatbaat/frontend/App.jsx';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';
import { addressesFor, appSettingsFor } from '../../../dev/frontend/addresses.js';
import { faultsIn } from './faults.js';

const complaints = [];
let patience = 90_000;

/** Waits until `look()` gives something. Once one wait has run out the story is lost, so the rest are short. */
export const until = (wanted, look) =>
  waitFor(async () => (await look()) || Promise.reject(new Error(`Waited in vain for ${wanted}`)), {
    timeout: patience,
    onTimeout({ message }) {
      patience = 15_000;
      const texts = screen.queryAllByText(/\p{L}/u).map(({ props }) => props.children);
      return new Error([message, `Last drawn: ${texts.slice(-30).join(' | ')}`, ...complaints].join('\n'));
    },
  });

export function launch() {
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
  const App = createApp({
    settings: {
      ...appSettingsFor(addressesFor(Number(process.env.PORT_SHIFT))),
      mediaUrls: ['https://media.example'],
    },
    mediaStore: { upload: async () => 'https://media.example/upload', remove: async () => {} },
    crashReporter: { report: (error) => complaints.push(error.stack) },
  });
  render(<App />);
}

/** Fails on a crash, a console error or a warning since the last check, and on a fault in what is drawn. */
function expectNoFaults() {
  expect([...new Set([...complaints.splice(0), ...faultsIn(screen.toJSON())])]).toEqual([]);
}

export async function see(text, scope = screen) {
  await until(text, () => scope.queryAllByText(text, { exact: false })[0]);
  expectNoFaults();
}

/** The topmost enabled control. Asking by label is far quicker than asking by role and name. */
export const control = (label, role = 'button') =>
  until(`the ${role} ${label}`, () =>
    screen
      .queryAllByLabelText(label)
      .findLast(({ props }) => props.role === role && !props.accessibilityState?.disabled),
  );

export async function press(name, role) {
  const found = await control(name, role);
  expectNoFaults();
  fireEvent.press(found);
}

export const type = async (label, text) =>
  fireEvent.changeText(await until(label, () => screen.queryByLabelText(label)), text);

export function openLink(path) {
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  act(() => onLink({ url: `haatbaat://${path}` }));
}

const emit = (...event) => act(() => DeviceEventEmitter.emit(...event));

/** Android's Back button, or on iOS the header's. */
export async function goBack() {
  if (Platform.OS === 'android') emit('hardwareBackPress');
  else await press(t('common.back'));
}

/** Gives the function that hides it again. */
export function showKeyboard() {
  emit('keyboardDidShow', { endCoordinates: { screenY: 360, height: 280 } });
  return () => void emit('keyboardDidHide');
}

/** Presses a button of the open sheet. iOS then reports that the sheet has left the screen. */
export async function closeSheet(name = t('common.close')) {
  const button = await control(name);
  expectNoFaults();
  const sheet = screen
    .UNSAFE_getAllByType(Modal)
    .find((modal) => modal.findAll((node) => node === button)[0]);
  fireEvent.press(button);
  const lingers = screen.UNSAFE_queryAllByType(Modal).includes(sheet);
  if (Platform.OS === 'ios' && lingers) act(() => void sheet.props.onDismiss?.());
}

export async function signIn(phone, village, seeCodeScreen = () => see(t('signIn.codeTitle'))) {
  await type(t('common.mobile'), phone);
  await press(t('signIn.sendCode'));
  await seeCodeScreen();
  await type(t('signIn.code'), await village.ask('codeSentTo', phone));
}
