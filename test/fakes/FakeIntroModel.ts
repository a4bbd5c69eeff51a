import {splitSentences} from '../../src/domain/text/splitSentences';

/** Unavailable by default, as the model is on most phones. */
export class FakeIntroModel {
  requiresConsent = false;
  isAvailable = false;
  /** The argument of every call, in order. */
  sourceTexts: string[] = [];

  composeReply = async (sourceText: string): Promise<string | null> =>
    `Welcome! ${splitSentences(sourceText)[0].text} Take a moment to look around.`;

  async generate(sourceText: string): Promise<string | null> {
    this.sourceTexts.push(sourceText);
    return this.isAvailable ? this.composeReply(sourceText) : null;
  }
}
