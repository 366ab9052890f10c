// A row for each tab and screen of the registry. `shows` is a text that it must draw once loaded, and
// `sheet` a button of it that opens a sheet. Its link is filled from village.js's ids, then from `params`.
import { seriesId } from '@haatbaat/domain/prices/series.js';
import { englishTranslator as t } from '@haatbaat/domain/translator.js';

const FRIEND = 'Dinesh Gavit';
const PRODUCT = 'Riverbank Silt';
const POST = 'The canal opens on Monday';
const QUESTION = 'Why do my bulbs split?';
const CHAT_GROUP = 'Canal group';
const QUOTE = { commodity: 'Onion', market: 'Lasalgaon', variety: 'Red', grade: 'FAQ' };

export const SCREEN_CASES = {
  Feed: { shows: POST },
  Market: { shows: '₹' },
  Forums: { shows: 'Water savers' },
  Chats: { shows: CHAT_GROUP },
  Media: { shows: 'Field Talk' },

  EditProfile: { shows: 'Nashik', sheet: /^District:/ },
  Info: { params: { section: 'prices' }, shows: QUOTE.market },
  Price: { params: { seriesId: seriesId(QUOTE) }, shows: QUOTE.market },
  PriceAlerts: { shows: t('prices.alerts.none') },
  Article: { params: { newsId: 'seed-bill' }, shows: 'Keep the bill, the empty bag' },
  Podcast: { params: { showId: 'show-en' }, shows: 'Test your soil first' },
  Watch: { params: { itemId: 'drip-en' }, shows: 'Cleaning a drip line' },

  Product: { shows: PRODUCT },
  Cart: { shows: PRODUCT },
  Checkout: { shows: 'Behind the school' },
  Orders: { shows: PRODUCT },
  Order: { shows: PRODUCT },
  Receipt: { shows: PRODUCT },
  Complaint: { shows: t('common.send') },
  TogetherList: { shows: t('together.yours') },
  StartTogether: { shows: t('together.howLong') },
  Together: { shows: t('together.yours'), sheet: t('together.addItem'), wayOn: t('together.start') },

  Friends: { shows: FRIEND },
  AddFriend: { shows: t('friends.number') },
  Member: { shows: FRIEND },
  NewPost: { shows: t('feed.audience') },
  Post: { shows: 'Well done', sheet: t('feed.photoOf', { number: 1, total: 1 }) },
  GroupPosts: { shows: POST },

  Group: { shows: QUESTION },
  AskQuestion: { shows: t('forums.speak') },
  Question: { shows: 'Look for insects first.' },
  MyQuestions: { shows: QUESTION },
  ExpertQueue: { shows: 'Is this a rust?' },
  QueueQuestion: { params: { queue: 'own' }, shows: QUESTION },

  Conversation: { shows: t('chat.encrypted'), sheet: t('chat.attach') },
  NewChat: { shows: FRIEND },
  NewChatGroup: { shows: FRIEND },
  ChatInfo: { shows: t('chat.admin') },
  EditChatGroup: { shows: t('chat.groupName') },
  AddChatMembers: { shows: FRIEND },
  ChatInvite: { shows: '/join/' },
  JoinChatGroup: { shows: CHAT_GROUP },
  SafetyNumber: { shows: /^\d{5}$/ },
  // A link cannot carry a card or a message, so the picker of these two has a test of its own.
  ForwardMessage: { params: { messageId: 'none' }, shows: t('errors.item/gone') },
  ShareInChat: { shows: t('errors.item/gone') },

  Notices: { shows: `${FRIEND} answered` },
  Settings: { shows: 'Asha More', sheet: t('common.signOut') },
  ChangeLanguage: { shows: 'தமிழ்' },
  NoticeKinds: { shows: t('account.kinds.alerts') },
  SetPin: { shows: t('family.pinAgain') },
  OtherPhones: { shows: t('account.otherPhones.sim') },
  DeleteAccount: { shows: t('account.deletion.final') },
  Help: { shows: t('account.help.grievance') },
  Privacy: { shows: t('account.privacy.kept.title') },
  Terms: { shows: t('account.terms.buying.title') },
};
