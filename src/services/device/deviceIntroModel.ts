import type {IntroModelModule} from '../../../modules/intro-model';
import {buildPrompt} from '../../domain/introduction/buildPrompt';
import type {IntroModel} from './introModel';

export function createDeviceIntroModel(model: IntroModelModule, platform: string): IntroModel {
  return {
    // ML Kit reports usage metrics to Google.
    requiresConsent: platform === 'android',
    generate: sourceText => model.generateText(buildPrompt(sourceText)).catch(() => null),
  };
}
