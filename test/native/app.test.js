// One phone's story, in order: each test goes on from where the last one left the app.
import { englishTranslator as t, loadTranslator } from '@haatbaat/domain/translator.js';
import { SCREENS, TABS } from '@haatbaat/frontend/src/navigation/routes.js';
import { VISITOR_SCREENS } from '@haatbaat/frontend/src/navigation/VisitorNavigator.jsx';
import { fireEvent, screen, within } from '@testing-library/react-native/pure';
import { isLoaded } from 'expo-font';
import { NativeModules } from 'react-native';
import { SCREEN_CASES } from './screenCases.js';
import {
  closeSheet,
  control,
  goBack,
  launch,
  openLink,
  press,
  see,
  showKeyboard,
  signIn,
  type,
  until,
} from './support/app.jsx';
import { openVillage } from './support/openVillage.js';

const village = openVillage();
const visitorScreensSeen = new Set();
let ids;

beforeAll(async () => {
  const prepared = village.ask('prepare');
  // Compiling these on first use would stall the app for long enough to run out its deadlines.
  await Promise.all([import('firebase/firestore'), import('react-native-webrtc')]);
  ids = await prepared;
  launch();
});
afterAll(village.close);

const findScreen = ({ getComponent }) =>
  until(getComponent().name, () => screen.UNSAFE_queryByType(getComponent())).then(within);

async function seeVisitorScreen(name, text) {
  await see(text, await findScreen(VISITOR_SCREENS[name]));
  visitorScreensSeen.add(name);
}

describe('a visitor', () => {
  test('signs in, and reaches Profile setup', async () => {
    await seeVisitorScreen('Language', 'ಕನ್ನಡ');
    await press('English');
    await seeVisitorScreen('Phone', t('signIn.phoneTitle'));
    await signIn(await village.ask('unusedPhone'), village, () => seeVisitorScreen('Code', t('signIn.code')));
    await see(t('profile.crops'));
  });

  test('is asked before Back leaves Profile setup', async () => {
    await goBack();
    await see(t('profile.leaveSetup'));
    await closeSheet(t('common.signOut'));
    await see(t('signIn.phoneTitle'));
  });

  test('with a profile reaches Home', async () => {
    await signIn(ids.phone, village);
    await see('Onion');
  });
});

describe('every screen', () => {
  const routes = [...TABS, ...SCREENS];

  test('has a case', () => {
    expect(Object.keys(SCREEN_CASES).sort()).toEqual(routes.map(({ name }) => name).sort());
  });

  const linkTo = ({ path }, valueOf) => path.replace(/:(\w+)\??/g, (_, name) => valueOf(name));

  async function draw(route) {
    const { params, shows, sheet } = SCREEN_CASES[route.name];
    openLink(linkTo(route, (name) => ({ ...ids, ...params })[name]));
    await see(shows, await findScreen(route));
    if (!sheet) return;
    await press(sheet);
    await closeSheet();
  }

  test.each(TABS)('the $name tab opens from its link', draw);

  test.each(SCREENS)('$name opens from its link, and Back closes it', async (route) => {
    await draw(route).finally(goBack);
    expect(screen.UNSAFE_queryAllByType(route.getComponent()).length).toBe(0);
  });

  const withAnId = SCREENS.filter(({ path }) => /:(\w+Id|uid|code)/.test(path));

  test.each(withAnId)('$name offers a way on from a link that leads nowhere', async (route) => {
    const { wayOn = t('common.goBack') } = SCREEN_CASES[route.name];
    openLink(linkTo(route, (name) => (name === 'queue' ? 'own' : 'nothing')));
    await see(wayOn, await findScreen(route)).finally(goBack);
  });
});

describe('a member', () => {
  const friendReads = (last) => until(last, async () => (await village.ask('read')).at(-1) === last);

  test('gets the room of the tabs while the keyboard is up', () => {
    const tabsShown = () => screen.queryAllByLabelText(t('common.tabs.market')).length;
    const hideKeyboard = showKeyboard();
    expect(tabsShown()).toBe(0);
    hideKeyboard();
    expect(tabsShown()).toBe(1);
  });

  test('reads the weather and the news', async () => {
    openLink('info/weather');
    await see('°');
    await press(t('news.title'), 'tab');
    await see('Keep the bill when you buy seed');
    await goBack();
  });

  test('listens on in the mini player', async () => {
    openLink('podcast/show-en');
    await press(`${t('media.play')}: Test your soil first`);
    await goBack();
    await control(t('media.pause'));
    await press(/^Test your soil first,/);
    await see(t('media.speed'));
    await closeSheet();
    await press(t('media.stop'));
  });

  test('chats in text, by voice and with a card', async () => {
    openLink(`chat/${ids.directChatId}`);
    await type(t('chat.types.text'), 'नमस्ते 🌾');
    await press(t('common.send'));
    await friendReads('नमस्ते 🌾');
    await village.ask('write', 'வணக்கம்');
    await see('வணக்கம்');

    const microphone = await control(t('media.voice.record'));
    fireEvent(microphone, 'responderGrant', { nativeEvent: { pageX: 300 } });
    await see(t('media.voice.slideToCancel'));
    fireEvent(microphone, 'responderRelease');
    await friendReads('voice');
    await control(`${t('media.play')}: ${t('media.voice.note')}`);

    fireEvent.press(screen.getByText('Silt'));
    await press(t('catalogue.shareInChat'));
    await see('Canal group', await findScreen(SCREENS.find(({ name }) => name === 'ShareInChat')));
    await goBack();
    await goBack();
  });

  test('makes a video call, and uses the app while it rings', async () => {
    await press(t('calls.video'));
    await see(t('calls.status.ringing'));
    await until('the camera', () => NativeModules.WebRTCModule.senderReplaceTrack.mock.lastCall);
    await press(t('calls.minimise'));
    await press(new RegExp(t('calls.backToCall')));
    await press(t('calls.end'));
    await see(t('calls.status.unanswered'));
    expect(NativeModules.WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledTimes(2);
  });

  test('is rung, and declines', async () => {
    await village.ask('ring');
    await see(t('calls.status.incoming'));
    await press(t('calls.decline'));
    await see(t('calls.status.declined'));
  });

  test('is told that Expo Go cannot call', async () => {
    const withoutWebRtc = jest.replaceProperty(NativeModules, 'WebRTCModule', null);
    await press(t('calls.voice'));
    await see(t('errors.call/unsupported'));
    withoutWebRtc.restore();
    await goBack();
  });

  test('locks the account, and opens it with the PIN', async () => {
    openLink('settings');
    await press(t('family.pinLock'), 'switch');
    for (const label of ['family.pin', 'family.pinAgain']) await type(t(label), '4711');
    await press(t('common.save'));
    await press(new RegExp(t('family.switch')));
    await seeVisitorScreen('Who', t('family.who'));
    await press('Asha More');
    await seeVisitorScreen('Pin', t('family.forgotPin'));
    await type(t('family.pin'), '4711');
    await see('Onion');
    expect(visitorScreensSeen).toEqual(new Set(Object.keys(VISITOR_SCREENS)));
  });

  test('changes to Tamil, whose font is loaded only then, and signs out', async () => {
    expect(isLoaded('Tamil-regular')).toBe(false);
    const tamil = await loadTranslator('ta');
    openLink('settings/language');
    await press('தமிழ்');
    await see(tamil('common.tabs.market'));
    expect(['Tamil-regular', 'Telugu-regular'].map(isLoaded)).toEqual([true, false]);

    openLink('settings');
    await press(tamil('common.signOut'));
    await see(tamil('account.signOutTitle'));
    await closeSheet(tamil('common.signOut'));
    await see(tamil('signIn.phoneTitle'));
  });
});
