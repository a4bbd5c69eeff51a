import {type Token, tokenizeText} from './tokenize';
import {NEUTRAL_CJK_CHARACTER, NEUTRAL_WORDS} from './vocabulary';

const STEM_LENGTH = 5;

export interface SourceIndex {
  sentences: Token[][];
  tokens: Token[];
  values: Set<string>;
  stems: Set<string>;
}

/** Decides whether the source supports `sentence[index]`. */
export type TokenCheck = (sentence: Token[], index: number, source: SourceIndex) => boolean;

export function getStem({value}: Token): string {
  return (value === 'feet' ? 'foot' : value)
    .replace(/(...)(?:ing|ed|es|e|s|t)$/, '$1')
    .slice(0, STEM_LENGTH);
}

export function isContentWord({type, value}: Token): boolean {
  return type === 'cjk' ? !NEUTRAL_CJK_CHARACTER.test(value) : !NEUTRAL_WORDS.has(value);
}

export function indexSource(sourceText: string, language: string): SourceIndex {
  const sentences = tokenizeText(sourceText, language);
  const tokens = sentences.flat();
  const values = new Set(tokens.map(({value}) => value));
  return {sentences, tokens, values, stems: new Set(tokens.map(getStem))};
}
