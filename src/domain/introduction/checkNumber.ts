import {getStem, isContentWord, type SourceIndex} from './sourceIndex';
import type {Token} from './tokenize';

const CONTEXT_WORD_COUNT = 2;

type Direction = -1 | 1;

/** Returns the nearest content word in `direction` that no punctuation separates from `index`. */
function findNeighborStem(tokens: Token[], index: number, direction: Direction): string | null {
  for (let other = index + direction; tokens[other]; other += direction) {
    if (!tokens[direction === 1 ? other : other + 1].isJoined) {
      return null;
    }
    if (isContentWord(tokens[other])) {
      return getStem(tokens[other]);
    }
  }
  return null;
}

/** True for "built in 1929" when the source has only "built in 1928". */
function contradictsSource(
  sentence: Token[],
  index: number,
  source: SourceIndex,
  direction: Direction,
): boolean {
  const neighborStem = findNeighborStem(sentence, index, direction);
  const sourceNumbers = source.sentences.flatMap(tokens =>
    tokens.filter(
      ({type}, tokenIndex) =>
        type === 'number' && findNeighborStem(tokens, tokenIndex, direction) === neighborStem,
    ),
  );
  return (
    neighborStem !== null &&
    sourceNumbers.length > 0 &&
    sourceNumbers.every(({value}) => value !== sentence[index].value)
  );
}

/** True when a source sentence has the number together with one of the words around it here. */
function occursInContext(sentence: Token[], index: number, source: SourceIndex): boolean {
  const precedingWords = sentence.slice(0, index).filter(isContentWord);
  const followingWords = sentence.slice(index + 1).filter(isContentWord);
  const contextStems = [
    ...precedingWords.slice(-CONTEXT_WORD_COUNT),
    ...followingWords.slice(0, CONTEXT_WORD_COUNT),
  ]
    .map(getStem)
    .filter(stem => source.stems.has(stem));
  return source.sentences.some(
    tokens =>
      tokens.some(({value}) => value === sentence[index].value) &&
      (contextStems.length === 0 || tokens.some(token => contextStems.includes(getStem(token)))),
  );
}

export function isNumberSupported(sentence: Token[], index: number, source: SourceIndex): boolean {
  return (
    sentence[index].type !== 'number' ||
    (occursInContext(sentence, index, source) &&
      !contradictsSource(sentence, index, source, -1) &&
      !contradictsSource(sentence, index, source, 1))
  );
}
