import {MAX_INTRODUCTION_WORDS} from '../../models/introduction';
import {countWords} from '../text/words';
import {type Token, tokenizeText} from './tokenize';
import {
  NEGATIONS,
  NEUTRAL_CJK_CHARACTER,
  NEUTRAL_WORDS,
  PREPOSITIONS_AND_ARTICLES,
  SUPERLATIVES,
} from './vocabulary';

export type IntroductionVerdict =
  'valid' | 'tooLong' | 'unsupportedNumber' | 'unsupportedName' | 'ungrounded';

const MIN_GROUNDED_WORD_COUNT = 2;
const MIN_GROUNDED_SHARE = 0.65;
const MIN_SENTENCE_GROUNDED_SHARE = 0.4;
/** "James Garfield" is supported by "James A. Garfield", and "Fort Lee" by "Lee's fort". */
const MAX_NAME_GAP = 3;
const NUMBER_CONTEXT_WORD_COUNT = 2;
const STEM_LENGTH = 5;

interface SourceIndex {
  sentences: Token[][];
  tokens: Token[];
  values: Set<string>;
  stems: Set<string>;
}

function getStem({value}: Token): string {
  return value.replace(/(?<=...)(?:ing|ed|es|e|s|t)$/, '').slice(0, STEM_LENGTH);
}

function indexSource(sourceText: string, language: string): SourceIndex {
  const sentences = tokenizeText(sourceText, language);
  const tokens = sentences.flat();
  const values = new Set(tokens.map(({value}) => value));
  return {sentences, tokens, values, stems: new Set(tokens.map(getStem))};
}

function isContentWord({type, value}: Token): boolean {
  return type === 'cjk' ? !NEUTRAL_CJK_CHARACTER.test(value) : !NEUTRAL_WORDS.has(value);
}

/** True when the source has `second` at most `maxGap` tokens after `first`. */
function hasPair(source: SourceIndex, first: Token, second: Token, maxGap: number): boolean {
  return source.tokens.some(
    (token, index) =>
      token.value === first.value &&
      source.tokens.slice(index + 1, index + 1 + maxGap).some(({value}) => value === second.value),
  );
}

/** The source must have the number in a sentence with one of the words that are next to it here. */
function isNumberSupported(sentence: Token[], index: number, source: SourceIndex): boolean {
  if (sentence[index].type !== 'number') {
    return true;
  }
  const contextStems = [
    ...sentence.slice(0, index).filter(isContentWord).slice(-NUMBER_CONTEXT_WORD_COUNT),
    ...sentence
      .slice(index + 1)
      .filter(isContentWord)
      .slice(0, NUMBER_CONTEXT_WORD_COUNT),
  ]
    .map(getStem)
    .filter(stem => source.stems.has(stem));
  return source.sentences.some(
    tokens =>
      tokens.some(({value}) => value === sentence[index].value) &&
      (contextStems.length === 0 || tokens.some(token => contextStems.includes(getStem(token)))),
  );
}

/** A first word has a capital anyway, as in "Welcome to" and "Perched on". */
function startsWithCommonWord([first, second]: Token[]): boolean {
  const isParticiple =
    /(?:ed|ing|built)$/.test(first.value) && PREPOSITIONS_AND_ARTICLES.has(second?.value);
  return isParticiple || NEUTRAL_WORDS.has(first.value);
}

function isNameSupported(sentence: Token[], index: number, source: SourceIndex): boolean {
  const isName = (tokenIndex: number): boolean =>
    sentence[tokenIndex]?.type === 'capitalized' &&
    !(tokenIndex === 0 && startsWithCommonWord(sentence));
  if (!isName(index)) {
    return true;
  }
  const [previous, token] = [sentence[index - 1], sentence[index]];
  return token.isJoined && isName(index - 1)
    ? hasPair(source, previous, token, MAX_NAME_GAP) ||
        hasPair(source, token, previous, MAX_NAME_GAP)
    : source.values.has(token.value);
}

/** These scripts do not mark names, so every word is held to the rule for names. */
function isCaselessWordSupported(sentence: Token[], index: number, source: SourceIndex): boolean {
  const [previous, token, next] = [sentence[index - 1], sentence[index], sentence[index + 1]];
  if (token.type === 'caseless') {
    return source.values.has(token.value);
  }
  return (
    token.type !== 'cjk' ||
    !isContentWord(token) ||
    (previous !== undefined && hasPair(source, previous, token, 1)) ||
    (next !== undefined && hasPair(source, token, next, 1))
  );
}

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
  const holdsForEveryToken = (isSupported: typeof isNameSupported): boolean =>
    sentences.every(sentence => sentence.every((_, index) => isSupported(sentence, index, source)));

  if (!holdsForEveryToken(isNumberSupported)) {
    return 'unsupportedNumber';
  }
  if (!holdsForEveryToken(isNameSupported) || !holdsForEveryToken(isCaselessWordSupported)) {
    return 'unsupportedName';
  }
  return isGrounded(sentences, source) ? 'valid' : 'ungrounded';
}
