import {splitSentences} from '../text/splitSentences';
import {CJK_CHARACTERS} from '../text/words';
import {NUMBER_WORDS} from './vocabulary';

export interface Token {
  /** `caseless` is a word in a script without capitals, such as Arabic; `cjk` is one character. */
  type: 'number' | 'capitalized' | 'lowerCase' | 'caseless' | 'cjk';
  /** In lower case without accents, or a number's digits. */
  value: string;
  /** Only a space or a hyphen separates it from the previous token. */
  isJoined: boolean;
}

const CJK_CHARACTER = new RegExp(`[${CJK_CHARACTERS}]`);
/** Everything but spaces, digits, punctuation, symbols and CJK characters. */
const LETTER = `[^\\s\\x00-@[-\`{-\\xbf×÷،؛؟\\u2000-\\u2bff\\u3000-\\u303f\\ud800-\\udfff\\ufe00-\\ufe0f${CJK_CHARACTERS}]`;
const TOKEN = new RegExp(`(\\d+(?:[.,]\\d+)*)(?:st|nd|rd|th)?|[${CJK_CHARACTERS}]|${LETTER}+`, 'g');
const THOUSANDS_SEPARATOR = /,(?=\d{3}(?!\d))/g;

/** "One" is a pronoun in "one of the oldest" and "the only one". */
const PRONOUN_ONE = /^one(?: of\b| can\b|[.,!]|$)/i;

function classifyWord(word: string): Token['type'] {
  if (CJK_CHARACTER.test(word)) {
    return 'cjk';
  }
  if (word !== word.toLowerCase()) {
    return 'capitalized';
  }
  return word === word.toUpperCase() ? 'caseless' : 'lowerCase';
}

function tokenizeSentence(sentence: string): Token[] {
  const text = sentence.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  let previousEndOffset = 0;
  return [...text.matchAll(TOKEN)].map(({0: word, 1: digits, index}) => {
    const isJoined = /^[ -]?$/.test(text.slice(previousEndOffset, index));
    previousEndOffset = index + word.length;
    const value = word.toLowerCase();
    const number = digits?.replace(THOUSANDS_SEPARATOR, '') ?? NUMBER_WORDS.get(value);
    return number && !PRONOUN_ONE.test(text.slice(index))
      ? {type: 'number', value: number, isJoined}
      : {type: classifyWord(word), value, isJoined};
  });
}

/** Returns the tokens of each sentence. */
export function tokenizeText(text: string, language: string): Token[][] {
  return splitSentences(text, language).map(sentence => tokenizeSentence(sentence.text));
}
