import { searchWords } from '../text/fold.js';

/** Words that nearly every question holds, and so tell none from another. */
export const STOP_WORDS = new Set(
  searchWords(`
    a an and are at be can do does for from has have how i in is it me my of on or please should the there this
    to what when which why with
    और कब का कि की के को कैसे कौन क्या क्यों करें करूं पर बताएं भी में मेरा मेरी मेरे यह रहा रही रहे से है हैं हो
    અને આ કયું કેમ કેવી ક્યારે કરવું છે તો ના ની નું ને નો પર મારા મારી મારું માટે માં રીતે શું
    ਅਤੇ ਇਹ ਉੱਤੇ ਕਦੋਂ ਕਰਾਂ ਕਰੀਏ ਕਿਉਂ ਕਿਵੇਂ ਕੀ ਤੇ ਤੋਂ ਦਾ ਦੀ ਦੇ ਨੂੰ ਮੇਰਾ ਮੇਰੀ ਮੇਰੇ ਰਹੇ ਲਈ ਵਿੱਚ ਹਨ ਹੈ
    இது இந்த உள்ளது என் என்ன எப்படி எப்போது ஏன் ஒரு செய்ய செய்வது மற்றும் வேண்டும்
    ఇది ఈ ఉంది ఎందుకు ఎప్పుడు ఎలా ఏం ఏమి ఒక చేయాలి నా మరియు మా లో
    ಇದು ಇದೆ ಈ ಏಕೆ ಏನು ಒಂದು ನನ್ನ ನಮ್ಮ ಮತ್ತು ಮಾಡಬೇಕು ಯಾವ ಯಾವಾಗ ಹೇಗೆ
  `),
);
