import {MAX_INTRODUCTION_WORDS} from '../../models/introduction';
import {countWords} from '../text/words';
import {isNameSupported} from './checkName';
import {isNumberSupported} from './checkNumber';
import {
  getStem,
  indexSource,
  isContentWord,
  type SourceIndex,
  type TokenCheck,
} from './sourceIndex';
import {type Token, tokenizeText} from './tokenize';
import {NEGATIONS, SUPERLATIVES} from './vocabulary';

export type IntroductionVerdict =
  'valid' | 'tooLong' | 'unsupportedNumber' | 'unsupportedName' | 'ungrounded';

const MIN_GROUNDED_WORD_COUNT = 2;
const MIN_GROUNDED_SHARE = 0.65;
const MIN_SENTENCE_GROUNDED_SHARE = 0.4;

function isGrounded(sentences: Token[][], source: SourceIndex): boolean {
  const isInSource = (token: Token): boolean => source.stems.has(getStem(token));
  const hasGroundedShare = (words: Token[], minShare: number): boolean =>
    words.filter(isInSource).length >= minShare * words.length;
  const sentenceWords = sentences.map(sentence => sentence.filter(isContentWord));
  const words = sentenceWords.flat();
  return (
    words.filter(isInSource).length >= MIN_GROUNDED_WORD_COUNT &&
    hasGroundedShare(words, MIN_GROUNDED_SHARE) &&
    sentenceWords.every(tokens => hasGroundedShare(tokens, MIN_SENTENCE_GROUNDED_SHARE)) &&
    words.every(
      ({value}) => source.values.has(value) || !(NEGATIONS.has(value) || SUPERLATIVES.has(value)),
    )
  );
}

/** Checks a model's `text` against the `sourceText` that the model was given. */
export function validateIntroduction(
  text: string,
  sourceText: string,
  language: string,
): IntroductionVerdict {
  if (countWords(text) > MAX_INTRODUCTION_WORDS) {
    return 'tooLong';
  }
  const source = indexSource(sourceText, language);
  const sentences = tokenizeText(text, language);
  const holdsForEveryToken = (isSupported: TokenCheck): boolean =>
    sentences.every(sentence => sentence.every((_, index) => isSupported(sentence, index, source)));

  if (!holdsForEveryToken(isNumberSupported)) {
    return 'unsupportedNumber';
  }
  if (!holdsForEveryToken(isNameSupported)) {
    return 'unsupportedName';
  }
  return isGrounded(sentences, source) ? 'valid' : 'ungrounded';
}
