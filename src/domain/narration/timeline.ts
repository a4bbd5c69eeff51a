import {type Sentence, splitSentences} from '../text/splitSentences';

export const SKIP_SECONDS = 15;
export const NARRATION_RATES = [0.8, 1, 1.25, 1.5] as const;
/** Well below the 4,000 characters that Android's engines accept. */
export const MAX_UTTERANCE_LENGTH = 1000;

/** A voice's pace at normal speed. No engine reports a duration, so all times are estimates. */
const ALPHABETIC_CHARACTERS_PER_SECOND = 15;
const SYLLABIC_CHARACTERS_PER_SECOND = 6;
const SYLLABIC_LANGUAGE_PATTERN = /^(ja|ko|zh)\b/;
/** Beyond this many characters without a space, the script has no spaces between words. */
const MAX_WORD_LENGTH = 40;

/** A text whose playback position is a character offset, since no speech engine can seek. */
export interface Timeline {
  text: string;
  sentences: Sentence[];
  charactersPerSecond: number;
}

export function createTimeline(text: string, language: string): Timeline {
  return {
    text,
    sentences: splitSentences(text, language),
    charactersPerSecond: SYLLABIC_LANGUAGE_PATTERN.test(language)
      ? SYLLABIC_CHARACTERS_PER_SECOND
      : ALPHABETIC_CHARACTERS_PER_SECOND,
  };
}

/** Returns the sentence at `offset` or, in a gap, the next one; null after the last. */
export function findSentence({sentences}: Timeline, offset: number): Sentence | null {
  return sentences.find(({endOffset}) => endOffset > offset) ?? null;
}

/** Returns the start of the word at `offset`, never the middle of a surrogate pair. */
function findWordStart(text: string, offset: number): number {
  for (let start = offset; start > offset - MAX_WORD_LENGTH; start--) {
    if (start === 0 || /\s/.test(text[start - 1])) {
      return start;
    }
  }
  return /[\uDC00-\uDFFF]/.test(text[offset]) ? offset - 1 : offset;
}

/** Returns what to speak next: the rest of the current sentence, in parts if it is too long. */
export function findNextUtterance(timeline: Timeline, offset: number): Sentence | null {
  const sentence = findSentence(timeline, offset);
  if (!sentence) {
    return null;
  }
  const startOffset = Math.max(offset, sentence.startOffset);
  const endOffset =
    sentence.endOffset - startOffset > MAX_UTTERANCE_LENGTH
      ? findWordStart(timeline.text, startOffset + MAX_UTTERANCE_LENGTH)
      : sentence.endOffset;
  return {text: timeline.text.slice(startOffset, endOffset), startOffset, endOffset};
}

/** Returns the offset nearest to `offset` from which speech can start, or the end of the text. */
export function snapOffset({text}: Timeline, offset: number): number {
  const characterIndex = Math.max(0, Math.round(offset));
  return characterIndex >= text.length ? text.length : findWordStart(text, characterIndex);
}

export function convertToSeconds(timeline: Timeline, characterCount: number, rate: number): number {
  return characterCount / (timeline.charactersPerSecond * rate);
}

export function convertToCharacters(timeline: Timeline, seconds: number, rate: number): number {
  return seconds * timeline.charactersPerSecond * rate;
}

export function groupParagraphs({text, sentences}: Timeline): Sentence[][] {
  const paragraphs: Sentence[][] = [];
  sentences.forEach((sentence, index) => {
    const gap = text.slice(sentences[index - 1]?.endOffset, sentence.startOffset);
    if (index === 0 || gap.includes('\n')) {
      paragraphs.push([]);
    }
    paragraphs[paragraphs.length - 1].push(sentence);
  });
  return paragraphs;
}
