import {createWordSet} from './words';

/** `text` equals the input's slice from `startOffset` to `endOffset`, without outer whitespace. */
export interface Sentence {
  text: string;
  startOffset: number;
  endOffset: number;
}

const ABBREVIATIONS = createWordSet(
  `Adm Apr Aug Av Ave Bldg Blg Blvd Brig Bros Capt Cdr Cmdr Co Col Corp Cpl Dec Dept Dr Feb Fr Ft
  Gen Gov Hl Hon Inc Jan Jr Lt Ltd Maj Mgr Mme Mons Mr Mrs Ms Msgr Mt No Nos Nov Nr Oct Op Pres Prof
  Pt Pvt Rd Rep Rev Rt Sen Sept Sgt Sq Sr Sra SS Ss St Sta Ste Sto Sts Sv Ven Vol
  al alt approx av bzw ca cf Chr est etc fl ft geb incl lit no sog sq st sv trans ul viz vol vs
  гг им св ул`,
);

/** After an abbreviation or an initial, only one of these words starts a new sentence. */
const SENTENCE_OPENERS = createWordSet(
  `A After Although An As At Because Before Between Both Built Completed Constructed Currently
  Dedicated Designed Despite During Each Established For Founded From He Her His However If In It Its
  Located Many Most Named On Once One Opened Originally She Since Some The Their There These They
  This Though Today When While With
  Das Der Die Er Es Im Sie Elle Il`,
);

/** Languages that write an ordinal with a full stop, as in "13. Jahrhundert". */
const DOTTED_ORDINAL_LANGUAGES = createWordSet(
  'cs da de et fi hr hu is lv nb nn no pl sk sl sr tr',
);

/** A short parenthesis or an omission mark, which is skipped, or a possible end of a sentence. */
const TOKEN =
  /\[(?:\.{3}|…)\]|\([^()\n]{0,200}[^()\n.!?]\)|（[^（）\n]{0,200}）|[.!?…؟۔।։]+["'”’»)\]]*(?=\s|$)|[。！？]+["”’」』）]*|\n/g;

const CONTEXT_LENGTH = 32;
const LAST_WORD = /[^\s("“‘«[/–—-]*$/;
const FIRST_WORD = /^\s*["“‘«]?([^\s,]*)/;
const DOTTED_INITIALS = /^(?:[^\d.]{1,2}\.)+[^\d.]{1,2}$/;
const ORDINAL = /^(?:\d{1,2}|[IVX]+)$/;

function startsInLowerCase(word: string): boolean {
  return word.charAt(0) !== word.charAt(0).toUpperCase();
}

function isAbbreviation(word: string, language: string): boolean {
  const isInitial = word.length === 1 && word.toLowerCase() !== word.toUpperCase();
  return (
    isInitial ||
    ABBREVIATIONS.has(word) ||
    DOTTED_INITIALS.test(word) ||
    (DOTTED_ORDINAL_LANGUAGES.has(language) && ORDINAL.test(word))
  );
}

function endsSentence(text: string, offset: number, token: string, language: string): boolean {
  if (/^[[(（]/.test(token)) {
    return false;
  }
  if (/^[\n。！？]/.test(token)) {
    return true;
  }
  const endOffset = offset + token.length;
  const nextWord = FIRST_WORD.exec(text.slice(endOffset, endOffset + CONTEXT_LENGTH))?.[1] ?? '';
  if (startsInLowerCase(nextWord)) {
    return false;
  }
  const precedingText = text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
  const lastWord = LAST_WORD.exec(precedingText)?.[0] ?? '';
  return token !== '.' || !isAbbreviation(lastWord, language) || SENTENCE_OPENERS.has(nextWord);
}

/** A line break always ends a sentence. `language` is an ISO 639 code. */
export function splitSentences(text: string, language: string = 'en'): Sentence[] {
  const boundaries = [...text.matchAll(TOKEN)]
    .filter(match => endsSentence(text, match.index, match[0], language))
    .map(match => match.index + match[0].length);

  return [...boundaries, text.length]
    .map((boundary, index) => {
      const segment = text.slice(boundaries[index - 1] ?? 0, boundary).trimStart();
      const startOffset = boundary - segment.length;
      const sentenceText = segment.trimEnd();
      return {text: sentenceText, startOffset, endOffset: startOffset + sentenceText.length};
    })
    .filter(sentence => sentence.text !== '');
}
