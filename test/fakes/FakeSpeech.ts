/** A `Speech` whose current utterance lasts until the test ends it. */
export class FakeSpeech {
  /** Every utterance that was started, in order. */
  utterances = [];
  current = null;
  #resolve = null;

  speak(utterance, signal) {
    if (this.current) {
      throw new Error(`"${utterance.text}" started during "${this.current.text}"`);
    }
    if (signal.aborted) {
      return Promise.resolve('stopped');
    }
    this.utterances.push(utterance);
    this.current = utterance;
    signal.addEventListener('abort', () => {
      if (this.current === utterance) {
        this.endUtterance('stopped');
      }
    });
    return new Promise(resolve => {
      this.#resolve = resolve;
    });
  }

  getTexts() {
    return this.utterances.map(({text}) => text);
  }

  /** Reports that the voice has reached `word` of the current utterance. */
  reachWord(word) {
    this.current.onWordStart(this.current.text.indexOf(word));
  }

  endUtterance(outcome = 'finished') {
    this.current = null;
    this.#resolve(outcome);
  }
}
