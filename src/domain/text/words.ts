export const CJK_CHARACTERS = '\\u3040-\\u30ff\\u3400-\\u9fff';

/** Chinese and Japanese have no spaces, and their words average two characters. */
const WORD = new RegExp(
  `[${CJK_CHARACTERS}]{1,2}[\\u3001-\\u303f\\uff01-\\uff1f…]*|[^\\s${CJK_CHARACTERS}]+`,
  'g',
);

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

export function truncateWords(text: string, maxWordCount: number): string {
  const firstExcessWord = [...text.matchAll(WORD)][maxWordCount];
  return firstExcessWord
    ? `${text.slice(0, firstExcessWord.index).replace(/[\s,;:，、；：]+$/, '')}…`
    : text;
}
