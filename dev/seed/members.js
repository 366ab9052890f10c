// The test logins. Each language has a home district, with two farmers in it.
import { addAccount } from '@haatbaat/backend/services/signIn/signIn.js';
import { createdFirst } from '@haatbaat/backend/services/store/conflicts.js';
import { DISTRICTS, findDistrict } from '@haatbaat/domain/places/index.js';

const home = (name, crops) => ({
  districtId: DISTRICTS.find((district) => district.name === name).id,
  crops,
});

export const HOMES = {
  en: home('Nashik', ['onion', 'tomato', 'maize']),
  hi: home('Indore', ['soyabean', 'wheat', 'gram']),
  gu: home('Rajkot', ['groundnut', 'wheat', 'cumin', 'cotton']),
  pa: home('Ludhiana', ['wheat', 'paddy', 'potato']),
  ta: home('Erode', ['turmeric', 'paddy', 'banana']),
  te: home('Guntur', ['chilli', 'cotton', 'paddy']),
  kn: home('Mandya', ['ragi', 'paddy', 'coconut']),
};

const FARMERS = [
  ['en', 'Sunita Jadhav', 'Vikas Pawar', 'Niphad'],
  ['hi', 'रमेश पाटीदार', 'सीमा चौहान', 'सांवेर'],
  ['gu', 'ભાવેશ પટેલ', 'હંસાબેન ડાભી', 'ગોમટા'],
  ['pa', 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ', 'ਮਨਜੀਤ ਕੌਰ', 'ਸਿੱਧਵਾਂ'],
  ['ta', 'முருகன் பழனிசாமி', 'செல்வி ராமசாமி', 'கொடுமுடி'],
  ['te', 'వెంకట రావు', 'లక్ష్మీ దేవి', 'తాడికొండ'],
  ['kn', 'ಮಂಜುನಾಥ ಗೌಡ', 'ಶಾರದಮ್ಮ', 'ಕೆರಗೋಡು'],
];

const sample = (uid, phone, language, name, village, more) => ({
  uid,
  phone,
  language,
  name,
  village,
  ...HOMES[language],
  ...more,
});
const expert = (expertTags, expertLanguages) => ({ role: 'expert', expertTags, expertLanguages });

export const SAMPLE_MEMBERS = [
  ...FARMERS.flatMap(([language, farmer, neighbour, village], index) => [
    sample(`farmer-${language}`, `900000000${index + 1}`, language, farmer, village),
    sample(`neighbour-${language}`, `900000001${index + 1}`, language, neighbour, village),
  ]),
  sample(
    'expert-north',
    '9000000021',
    'hi',
    'डॉ. अनीता वर्मा',
    'इंदौर',
    expert(['wheat', 'soyabean', 'cotton', 'onion'], ['hi', 'gu', 'pa', 'en']),
  ),
  sample('expert-south', '9000000022', 'en', 'Dr. K. Srinivasan', 'Bhavanisagar', {
    ...HOMES.ta,
    ...expert(['paddy', 'chilli', 'turmeric', 'ragi'], ['ta', 'te', 'kn', 'en']),
  }),
  sample('operator', '9000000031', 'en', 'Meera Kulkarni', 'Nashik', { role: 'operator' }),
];

/** Stores a member as sign-in and Profile setup would have. One that is there already is left alone. */
export async function storeMember(context, { name, village, districtId, crops, language, ...account }) {
  const { db, now } = context;
  const batch = addAccount(context, db.batch(), account);
  batch.create(db.doc(`profiles/${account.uid}`), {
    name,
    village,
    stateId: findDistrict(districtId).stateId,
    districtId,
    crops,
    language,
    updatedAt: new Date(now()),
    ...(account.role === 'expert' && { expert: true }),
  });
  await createdFirst(batch.commit());
}

export const seedMembers = (context) =>
  Promise.all(SAMPLE_MEMBERS.map((member) => storeMember(context, member)));
