// A show, a video, a station and a channel in each language. All play the recordings in dev/streams.
import { saveEpisode, saveMediaItem } from '@haatbaat/backend/services/media/manage.js';
import { parse } from '@haatbaat/domain/fields.js';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { episodeSchema, mediaItemSchema } from '@haatbaat/domain/media/schema.js';
import { addresses } from '../environment.js';
import { inSevenLanguages } from './inSevenLanguages.js';

const stream = (file) => `${addresses.devPageUrl}/streams/${file}`;

const DESCRIPTION = inSevenLanguages(
  'A sample programme with simple advice for the season.',
  'मौसम के हिसाब से आसान सलाह का नमूना कार्यक्रम।',
  'મોસમ મુજબ સરળ સલાહનો નમૂના કાર્યક્રમ.',
  'ਮੌਸਮ ਮੁਤਾਬਕ ਸੌਖੀ ਸਲਾਹ ਦਾ ਨਮੂਨਾ ਪ੍ਰੋਗਰਾਮ।',
  'பருவத்துக்கேற்ற எளிய ஆலோசனை தரும் மாதிரி நிகழ்ச்சி.',
  'సీజన్‌కు తగిన సులభ సలహాల నమూనా కార్యక్రమం.',
  'ಹಂಗಾಮಿಗೆ ತಕ್ಕ ಸರಳ ಸಲಹೆಗಳ ಮಾದರಿ ಕಾರ್ಯಕ್ರಮ.',
);

const VIDEO = { kind: 'video', streamUrl: stream('field.mp4'), durationSec: 16, kbps: 24 };
const EPISODE = { streamUrl: stream('talk.mp3'), durationSec: 60, kbps: 16 };

const ITEMS = {
  show: {
    kind: 'podcast',
    titles: inSevenLanguages(
      'Field Talk',
      'खेत की बात',
      'ખેતરની વાત',
      'ਖੇਤ ਦੀ ਗੱਲ',
      'வயல் பேச்சு',
      'పొలం కబుర్లు',
      'ಹೊಲದ ಮಾತು',
    ),
  },
  drip: {
    ...VIDEO,
    titles: inSevenLanguages(
      'Cleaning a drip line',
      'ड्रिप लाइन की सफ़ाई',
      'ટપક લાઇનની સફાઈ',
      'ਤੁਪਕਾ ਲਾਈਨ ਦੀ ਸਫ਼ਾਈ',
      'சொட்டுநீர்க் குழாய் சுத்தம்',
      'డ్రిప్ పైపు శుభ్రం చేయడం',
      'ಹನಿ ನೀರಾವರಿ ಪೈಪ್ ಸ್ವಚ್ಛತೆ',
    ),
  },
  compost: {
    ...VIDEO,
    titles: inSevenLanguages(
      'Making compost',
      'कम्पोस्ट खाद बनाना',
      'કમ્પોસ્ટ ખાતર બનાવવું',
      'ਕੰਪੋਸਟ ਖਾਦ ਬਣਾਉਣਾ',
      'மக்கிய உரம் தயாரித்தல்',
      'కంపోస్ట్ ఎరువు తయారీ',
      'ಕಾಂಪೋಸ್ಟ್ ಗೊಬ್ಬರ ತಯಾರಿ',
    ),
  },
  radio: {
    kind: 'radio',
    streamUrl: stream('radio.m3u8'),
    kbps: 30,
    titles: inSevenLanguages(
      'Village Radio',
      'गाँव रेडियो',
      'ગામ રેડિયો',
      'ਪਿੰਡ ਰੇਡੀਓ',
      'கிராம வானொலி',
      'పల్లె రేడియో',
      'ಹಳ್ಳಿ ರೇಡಿಯೊ',
    ),
  },
  tv: {
    kind: 'tv',
    streamUrl: stream('tv.m3u8'),
    kbps: 70,
    titles: inSevenLanguages(
      'Harvest TV',
      'फ़सल टीवी',
      'પાક ટીવી',
      'ਫ਼ਸਲ ਟੀਵੀ',
      'அறுவடை டிவி',
      'పంట టీవీ',
      'ಸುಗ್ಗಿ ಟಿವಿ',
    ),
  },
};

const EPISODES = {
  soil: inSevenLanguages(
    'Test your soil first',
    'पहले मिट्टी जाँचें',
    'પહેલાં માટી ચકાસો',
    'ਪਹਿਲਾਂ ਮਿੱਟੀ ਪਰਖੋ',
    'முதலில் மண் பரிசோதனை',
    'ముందు మట్టి పరీక్ష',
    'ಮೊದಲು ಮಣ್ಣು ಪರೀಕ್ಷೆ',
  ),
  seed: inSevenLanguages(
    'Choosing good seed',
    'अच्छा बीज चुनना',
    'સારું બિયારણ પસંદ કરવું',
    'ਚੰਗਾ ਬੀਜ ਚੁਣਨਾ',
    'நல்ல விதைத் தேர்வு',
    'మంచి విత్తనం ఎంపిక',
    'ಒಳ್ಳೆಯ ಬೀಜದ ಆಯ್ಕೆ',
  ),
  spray: inSevenLanguages(
    'Spraying safely',
    'सुरक्षित छिड़काव',
    'સલામત છંટકાવ',
    'ਸੁਰੱਖਿਅਤ ਛਿੜਕਾਅ',
    'பாதுகாப்பாக மருந்து தெளித்தல்',
    'సురక్షిత పిచికారీ',
    'ಸುರಕ್ಷಿತ ಸಿಂಪಡಣೆ',
  ),
};

const OFF_AIR = {
  id: 'off-air',
  kind: 'radio',
  language: 'en',
  title: { en: 'Night Radio' },
  streamUrl: stream('off-air.m3u8'),
};

async function seedLanguage(context, language) {
  const only = (texts) => ({ [language]: texts[language] });
  for (const [name, { titles, ...fields }] of Object.entries(ITEMS)) {
    const item = {
      ...fields,
      id: `${name}-${language}`,
      language,
      title: only(titles),
      description: DESCRIPTION,
    };
    await saveMediaItem(context, parse(mediaItemSchema, item));
  }
  for (const [id, titles] of Object.entries(EPISODES)) {
    await saveEpisode(
      context,
      parse(episodeSchema, { ...EPISODE, id, showId: `show-${language}`, title: only(titles) }),
    );
  }
}

export async function seedMedia(context) {
  await saveMediaItem(context, parse(mediaItemSchema, OFF_AIR));
  await Promise.all(LANGUAGE_CODES.map((language) => seedLanguage(context, language)));
}
