export interface Utterance {
  /** At most 4,000 characters, the limit of Android's engines. */
  text: string;
  /** A BCP 47 tag; only its primary subtag selects the voice. */
  language: string;
  /** 1 is the normal speed. */
  rate: number;
  /** Reports the index in `text` of each word. Some engines never call it. */
  onWordStart?(characterIndex: number): void;
}

/** `stopped` follows an abort, or the system taking the speech engine away. */
export type SpeechOutcome = 'finished' | 'stopped' | 'voiceUnavailable' | 'failed';

export interface Speech {
  /** Never rejects. The caller aborts or awaits one utterance before it starts the next. */
  speak(utterance: Utterance, signal: AbortSignal): Promise<SpeechOutcome>;
}
