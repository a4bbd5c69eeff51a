import {isContentWord, type SourceIndex} from './sourceIndex';
import type {Token} from './tokenize';
import {NEUTRAL_WORDS, PREPOSITIONS_AND_ARTICLES} from './vocabulary';

/** "James Garfield" is supported by "James A. Garfield", and "Fort Lee" by "Lee's fort". */
const MAX_NAME_GAP = 3;

/** A pair of CJK characters, and two more at each side. */
const SUBSTITUTION_SPAN_LENGTH = 6;
const SUBSTITUTED_OFFSETS = [2, 3];

/** True when the source has `second` at most `maxGap` tokens after `first`. */
function hasPair(source: SourceIndex, first: Token, second: Token, maxGap: number): boolean {
  return source.tokens.some(
    (token, index) =>
      token.value === first.value &&
      source.tokens.slice(index + 1, index + 1 + maxGap).some(({value}) => value === second.value),
  );
}

/** A first word has a capital anyway, as in "Welcome to" and "Perched on". */
function startsWithCommonWord([first, second]: Token[]): boolean {
  const isParticiple =
    /(?:ed|ing|built)$/.test(first.value) && PREPOSITIONS_AND_ARTICLES.has(second?.value);
  return isParticiple || NEUTRAL_WORDS.has(first.value);
}

function isName(sentence: Token[], index: number): boolean {
  return (
    sentence[index]?.type === 'capitalized' && !(index === 0 && startsWithCommonWord(sentence))
  );
}

function isCapitalizedWordSupported(
  sentence: Token[],
  index: number,
  source: SourceIndex,
): boolean {
  const [previous, token] = [sentence[index - 1], sentence[index]];
  if (!isName(sentence, index)) {
    return true;
  }
  return token.isJoined && isName(sentence, index - 1)
    ? hasPair(source, previous, token, MAX_NAME_GAP) ||
        hasPair(source, token, previous, MAX_NAME_GAP)
    : source.values.has(token.value);
}

/** True when `span` copies the source but for its middle, where the source has other content. */
function isSubstitution(span: Token[], {tokens}: SourceIndex): boolean {
  const sourceSpans = tokens
    .map((_, start) => tokens.slice(start, start + SUBSTITUTION_SPAN_LENGTH))
    .filter(other =>
      span.every(
        ({value}, offset) => SUBSTITUTED_OFFSETS.includes(offset) || value === other[offset]?.value,
      ),
    );
  const differsInContent = (other: Token[]): boolean =>
    SUBSTITUTED_OFFSETS.some(
      offset => other[offset].value !== span[offset].value && isContentWord(other[offset]),
    );
  return sourceSpans.length > 0 && sourceSpans.every(differsInContent);
}

function isCjkCharacterSupported(sentence: Token[], index: number, source: SourceIndex): boolean {
  const [previous, token, next] = [sentence[index - 1], sentence[index], sentence[index + 1]];
  const span = sentence.slice(index, index + SUBSTITUTION_SPAN_LENGTH);
  if (span.length === SUBSTITUTION_SPAN_LENGTH && isSubstitution(span, source)) {
    return false;
  }
  return (
    !isContentWord(token) ||
    (previous !== undefined && hasPair(source, previous, token, 1)) ||
    (next !== undefined && hasPair(source, token, next, 1))
  );
}

/** A script without capitals does not mark its names, so each of its words is checked as one. */
export function isNameSupported(sentence: Token[], index: number, source: SourceIndex): boolean {
  switch (sentence[index].type) {
    case 'capitalized':
      return isCapitalizedWordSupported(sentence, index, source);
    case 'caseless':
      // Arabic and Hebrew join conjunctions and articles to the front of a word.
      return source.tokens.some(({value}) => value.endsWith(sentence[index].value));
    case 'cjk':
      return isCjkCharacterSupported(sentence, index, source);
    default:
      return true;
  }
}
