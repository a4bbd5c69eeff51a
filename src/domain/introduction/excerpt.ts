import {type Introduction, MAX_INTRODUCTION_WORDS} from '../../models/introduction';
import type {SourceRecord} from '../../models/source';
import {splitSentences} from '../text/splitSentences';
import {countWords, truncateWords} from '../text/words';

type SourceText = Pick<SourceRecord, 'text' | 'language'>;

const EXCERPT_SENTENCE_COUNT = 2;
/** Fits the context of both platforms' models, with room for the reply. */
const MAX_MODEL_INPUT_WORDS = 350;

/** Takes whole sentences. Only a first sentence beyond `maxWordCount` is cut. */
function takeOpening(source: SourceText, maxSentenceCount: number, maxWordCount: number): string {
  const sentences = splitSentences(source.text, source.language).slice(0, maxSentenceCount);
  let wordCount = 0;
  let endOffset = 0;
  for (const sentence of sentences) {
    wordCount += countWords(sentence.text);
    if (wordCount > maxWordCount && endOffset > 0) {
      break;
    }
    endOffset = sentence.endOffset;
  }
  return truncateWords(source.text.slice(0, endOffset).replace(/\s+/g, ' '), maxWordCount);
}

/** `source.text` is cleaned. */
export function extractExcerpt(source: SourceText): string {
  return takeOpening(source, EXCERPT_SENTENCE_COUNT, MAX_INTRODUCTION_WORDS);
}

/** Returns the part of the source that the model sees, and that its reply is validated against. */
export function extractModelInput(source: SourceText): string {
  return takeOpening(source, Infinity, MAX_MODEL_INPUT_WORDS);
}

export function createIntroduction(
  source: SourceRecord,
  text: string,
  method: Introduction['method'],
): Introduction {
  const generatedAt = new Date().toISOString();
  return {placeId: source.placeId, text, basedOn: [source.id], generatedAt, method};
}
