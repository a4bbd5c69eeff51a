/** Letters that Unicode does not decompose, as an English keyboard types them. */
const LETTER_SUBSTITUTES: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const SUBSTITUTED_LETTERS = new RegExp(`[${Object.keys(LETTER_SUBSTITUTES).join('')}]`, 'g');
const IGNORED_CHARACTERS = /[\u0300-\u036f]|['‘’ʻ.]/g;

/** Removes case, accents, apostrophes and full stops, so that "Ħaġar Qim" equals "hagar qim". */
export function toSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(SUBSTITUTED_LETTERS, letter => LETTER_SUBSTITUTES[letter]);
}

/** Returns a test for whether a `toSearchText` result contains every word of `query`. */
export function createQueryMatcher(query: string): (searchText: string) => boolean {
  const words = toSearchText(query).split(/[\s,-]+/);
  return searchText => words.every(word => searchText.includes(word));
}
