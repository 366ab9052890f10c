// Made-up news, oldest first: one item in English only, one for the home states, and one for everybody.
import { saveNews } from '@haatbaat/backend/services/news/manage.js';
import { parse } from '@haatbaat/domain/fields.js';
import { newsSchema } from '@haatbaat/domain/news/schema.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { inSevenLanguages } from './inSevenLanguages.js';
import { HOMES } from './members.js';

const NEWS = [
  {
    id: 'dry-grain',
    title: { en: 'Dry grain well before you store it' },
    body: {
      en: 'Damp grain heats up and draws weevils. Dry it in the sun until a kernel cracks between the teeth.\nKeep the bags on planks, away from the wall.',
    },
  },
  {
    id: 'soil-camp',
    stateIds: Object.values(HOMES).map(({ districtId }) => findDistrict(districtId).stateId),
    title: inSevenLanguages(
      'Soil testing camps this month',
      'इस महीने मिट्टी जाँच शिविर',
      'આ મહિને જમીન ચકાસણી શિબિર',
      'ਇਸ ਮਹੀਨੇ ਮਿੱਟੀ ਪਰਖ ਕੈਂਪ',
      'இந்த மாதம் மண் பரிசோதனை முகாம்',
      'ఈ నెలలో మట్టి పరీక్ష శిబిరాలు',
      'ಈ ತಿಂಗಳು ಮಣ್ಣು ಪರೀಕ್ಷೆ ಶಿಬಿರ',
    ),
    body: inSevenLanguages(
      'Take soil from five places in your field and mix it.\nDry it in the shade, and bring half a kilo to the camp.',
      'खेत में पाँच जगह से मिट्टी लेकर मिला लें।\nछाँव में सुखाकर आधा किलो शिविर में लाएँ।',
      'ખેતરમાં પાંચ જગ્યાએથી માટી લઈ ભેળવો.\nછાંયડે સૂકવી અડધો કિલો શિબિરમાં લાવો.',
      'ਖੇਤ ਵਿੱਚੋਂ ਪੰਜ ਥਾਵਾਂ ਤੋਂ ਮਿੱਟੀ ਲੈ ਕੇ ਰਲਾ ਲਵੋ।\nਛਾਂਵੇਂ ਸੁਕਾ ਕੇ ਅੱਧਾ ਕਿੱਲੋ ਕੈਂਪ ਵਿੱਚ ਲਿਆਓ।',
      'வயலில் ஐந்து இடங்களில் மண் எடுத்துக் கலக்கவும்.\nநிழலில் உலர்த்தி அரை கிலோ முகாமுக்குக் கொண்டு வாருங்கள்.',
      'పొలంలో ఐదు చోట్ల మట్టి తీసి కలపండి.\nనీడలో ఆరబెట్టి అర కిలో శిబిరానికి తీసుకురండి.',
      'ಹೊಲದ ಐದು ಕಡೆ ಮಣ್ಣು ತೆಗೆದು ಬೆರೆಸಿ.\nನೆರಳಲ್ಲಿ ಒಣಗಿಸಿ ಅರ್ಧ ಕಿಲೋ ಶಿಬಿರಕ್ಕೆ ತನ್ನಿ.',
    ),
  },
  {
    id: 'seed-bill',
    title: inSevenLanguages(
      'Keep the bill when you buy seed',
      'बीज खरीदें तो बिल सँभालकर रखें',
      'બિયારણ ખરીદો તો બિલ સાચવો',
      'ਬੀਜ ਖਰੀਦੋ ਤਾਂ ਬਿੱਲ ਸਾਂਭ ਕੇ ਰੱਖੋ',
      'விதை வாங்கிய ரசீதை வைத்திருங்கள்',
      'విత్తనాలు కొన్న బిల్లు దాచుకోండి',
      'ಬೀಜ ಕೊಂಡ ರಸೀದಿ ಇಟ್ಟುಕೊಳ್ಳಿ',
    ),
    body: inSevenLanguages(
      'Keep the bill, the empty bag and its tag until harvest.\nIf the seed does not sprout, you will need them to complain.',
      'बिल, खाली थैली और उसका टैग कटाई तक रखें।\nबीज न उगे तो शिकायत के लिए ये काम आएँगे।',
      'બિલ, ખાલી થેલી અને તેનું ટૅગ કાપણી સુધી રાખો.\nબિયારણ ન ઊગે તો ફરિયાદ માટે તે કામ આવશે.',
      'ਬਿੱਲ, ਖਾਲੀ ਥੈਲੀ ਅਤੇ ਉਸਦਾ ਟੈਗ ਵਾਢੀ ਤੱਕ ਰੱਖੋ।\nਬੀਜ ਨਾ ਉੱਗੇ ਤਾਂ ਸ਼ਿਕਾਇਤ ਲਈ ਇਹ ਕੰਮ ਆਉਣਗੇ।',
      'ரசீது, காலிப் பை, அதன் அட்டை ஆகியவற்றை அறுவடை வரை வைத்திருங்கள்.\nவிதை முளைக்காவிட்டால் புகார் செய்ய இவை தேவை.',
      'బిల్లు, ఖాళీ సంచి, దాని ట్యాగ్ కోత వరకు ఉంచండి.\nవిత్తనం మొలవకపోతే ఫిర్యాదుకు ఇవి కావాలి.',
      'ರಸೀದಿ, ಖಾಲಿ ಚೀಲ ಮತ್ತು ಅದರ ಟ್ಯಾಗ್ ಕಟಾವಿನವರೆಗೆ ಇಡಿ.\nಬೀಜ ಮೊಳೆಯದಿದ್ದರೆ ದೂರು ನೀಡಲು ಇವು ಬೇಕು.',
    ),
  },
];

export async function seedNews(context) {
  for (const news of NEWS) await saveNews(context, parse(newsSchema, { ...news, source: 'Sample news' }));
}
