// How farmers spell and phrase what they look for.
import { searchWords } from '../text/fold.js';

export const CATEGORY_WORDS = {
  fertiliser:
    'fertiliser fertilizer khad khaad khatar uram eruvu gobbara खाद उर्वरक ખાતર ਖਾਦ உரம் ఎరువు ఎరువులు ಗೊಬ್ಬರ',
  seed: 'seeds beej biyaran vithai vittanalu बीज બીજ બિયારણ ਬੀਜ விதைகள் విత్తనం విత్తనాలు ಬೀಜಗಳು',
  pesticide:
    'pesticides dawai davai keetnashak marunthu mandu कीटनाशक दवाई જંતુનાશક દવા ਕੀਟਨਾਸ਼ਕ ਦਵਾਈ பூச்சிக்கொல்லி மருந்து పురుగుమందు మందు ಕೀಟನಾಶಕ ಔಷಧಿ',
  other: '',
};

const FILLERS = new Set(
  searchWords('for of the and ka ki ke liye का की के लिए નું ની નો ના માટે ਦਾ ਦੀ ਦੇ ਲਈ కోసం'),
);

/** Figures stand apart from letters, so that `45kg` is `45 kg` and `NPK19` is `NPK 19`. */
export const productWords = (text) => searchWords(text).flatMap((word) => word.match(/\d+|\D+/g));

/** The words of a query that say something: "kapas ke liye dawai" has two, and a lone letter says nothing yet. */
export function queryWords(query) {
  const words = productWords(query).filter((word) => !/^\D$/.test(word));
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

// Spellings of one sound. In the northern scripts the long and short i and u are often swapped.
const SAME_SOUND = {
  ph: 'f',
  ee: 'i',
  oo: 'u',
  ea: 'ia',
  yu: 'u',
  w: 'v',
  'ी': 'ि',
  'ू': 'ु',
  'ી': 'િ',
  'ૂ': 'ુ',
  'ੀ': 'ਿ',
  'ੂ': 'ੁ',
};
const SPELLING = new RegExp(Object.keys(SAME_SOUND).join('|'), 'g');

/** A word as it is written and, if that differs, as it sounds: `neem` and `nim`. */
export function spellingsOf(word) {
  const sound = word.replace(SPELLING, (letters) => SAME_SOUND[letters]);
  return sound === word ? [word] : [word, sound];
}

/**
 * How many wrong letters a word may have. A figure may have none, and nor may a short word in an
 * Indian script, where one vowel sign turns lime (चूना) into gram (चना).
 */
export function slipsAllowed(word) {
  const shortest = /^[a-z]/.test(word) ? 4 : 5;
  if (/\d/.test(word) || word.length < shortest) return 0;
  return word.length < 8 ? 1 : 2;
}
