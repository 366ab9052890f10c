// Who is taken to which screens, in order. A stop opens its `screen` by its path and then does its `act`.
// A stop with no `screen` carries on from the one before it. Offline, `onReturn` takes the place of `act`.
import { directId } from '@haatbaat/domain/chat/ids.js';
import { findLanguage } from '@haatbaat/domain/languages.js';
import { button, field, shown } from '../support/app.js';
import { callScreen } from '../support/calls.js';
import { codeSentTo } from '../support/inbox.js';
import { CONSOLE_PAGES } from './registry.js';
import { chatWithNeighbour } from './story.js';

const tap = (key, role = 'button') => ({
  act: ({ page, t }) =>
    page
      .getByRole(role, { name: t(key) })
      .last()
      .click(),
});
const tapFirst = (name) => ({ act: ({ page }) => page.getByRole('button', { name }).first().click() });
const byPath = (...names) => Object.fromEntries(names.map((screen) => [screen, { screen }]));

const newcomer = {
  Language: {},
  Phone: { act: ({ page, t }) => button(page, findLanguage(t.language).name).click() },
  Code: {
    async act({ page, t, member }) {
      await field(page, t('common.mobile')).fill(member.phone);
      await button(page, t('signIn.sendCode')).click();
      await field(page, t('signIn.code')).waitFor();
    },
  },
  ProfileSetup: {
    async act({ page, t, member }) {
      await field(page, t('signIn.code')).fill(await codeSentTo(member.phone));
      await field(page, t('common.village')).waitFor();
    },
  },
};

const farmer = {
  ...byPath('Feed', 'Post', 'NewPost', 'GroupPosts', 'Friends', 'AddFriend', 'Member'),

  ...byPath('Info'),
  Price: tapFirst('₹'),
  PriceAlert: { act: ({ page }) => page.getByRole('button').last().click() },
  Weather: { screen: 'Info', params: () => ({ section: 'weather' }) },
  News: { screen: 'Info', params: () => ({ section: 'news' }) },
  ...byPath('Article', 'PriceAlerts'),

  ...byPath('Market', 'Product'),
  ShareInChat: tap('catalogue.shareInChat'),
  ...byPath('Cart', 'Checkout', 'Orders', 'Order', 'Receipt', 'Complaint'),
  ...byPath('TogetherList', 'StartTogether', 'Together'),

  ...byPath('Forums', 'Group', 'AskQuestion', 'MyQuestions', 'Question'),
  Menu: { ...tap('common.options'), leave: tap('common.close').act },

  Conversation: {
    screen: 'Conversation',
    params: ({ member, params }) => ({ conversationId: directId(member.uid, params.uid) }),
    act: chatWithNeighbour,
    onReturn: ({ page }) => shown(page, '₹').waitFor(),
  },
  Call: {
    async act(visit) {
      await tap('calls.voice').act(visit);
      await callScreen(visit).waitFor();
    },
    async leave(visit) {
      await tap('calls.end').act(visit);
      await callScreen(visit).waitFor({ state: 'detached' });
    },
  },
  ForwardMessage: {
    async act(visit) {
      await tap('chat.messageOptions').act(visit);
      await tap('chat.forward').act(visit);
    },
  },
  ...byPath('Chats', 'NewChat', 'NewChatGroup', 'ChatInfo', 'EditChatGroup', 'AddChatMembers'),
  ...byPath('ChatInvite', 'JoinChatGroup', 'SafetyNumber'),

  ...byPath(
    'Notices',
    'Settings',
    'EditProfile',
    'ChangeLanguage',
    'NoticeKinds',
    'OtherPhones',
    'DeleteAccount',
  ),
  ...byPath('Help', 'Privacy', 'Terms'),

  ...byPath('Media', 'Watch', 'Podcast'),
  MiniPlayer: tap('media.play'),
  Player: {
    act: ({ page, t }) =>
      page
        .getByRole('region', { name: t('media.nowPlaying') })
        .getByRole('button')
        .first()
        .click(),
  },
};

const expert = {
  ...byPath('ExpertQueue'),
  QueueQuestion: { screen: 'QueueQuestion', params: ({ t }) => ({ questionId: `sample-${t.language}-3` }) },
  ...byPath('SetPin'),
  Who: {
    async act({ page, t, open }) {
      for (const key of ['family.pin', 'family.pinAgain'])
        await page.getByLabel(t(key), { exact: true }).fill('4711');
      await button(page, t('common.save')).click();
      await page.getByRole('tablist').last().waitFor();
      await open('Settings');
      await page.getByRole('button', { name: t('family.switch') }).click();
    },
  },
  Pin: { act: ({ page, member }) => button(page, member.name).click() },
};

const operator = byPath(...CONSOLE_PAGES.map((name) => `console-${name}`));

const beginner = byPath(
  'Feed',
  'Forums',
  'Chats',
  'Info',
  'Cart',
  'Orders',
  'TogetherList',
  'Friends',
  'MyQuestions',
  'Notices',
);

/** A newcomer has no account yet, and a beginner has one with nothing in it. */
export const STOPS = { newcomer, beginner, farmer, expert, operator };

export const KEY_SCREENS = ['Feed', 'Market', 'Question', 'Conversation', 'Info'];
