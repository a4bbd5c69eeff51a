import {createIntroduction, extractModelInput} from '../../domain/introduction/excerpt';
import {validateIntroduction} from '../../domain/introduction/validateIntroduction';
import {cleanText} from '../../domain/text/cleanText';
import type {Introduction} from '../../models/introduction';
import type {SourceRecord} from '../../models/source';
import type {IntroModel} from '../device/introModel';
import type {CacheDatabase} from '../storage/CacheDatabase';
import {readIntroduction, writeIntroduction} from '../storage/sourceCache';

const MARKDOWN_EMPHASIS = /[*#]/g;

function isValidFor(text: string, source: SourceRecord): boolean {
  return validateIntroduction(text, extractModelInput(source), source.language) === 'valid';
}

/** Validates again, since the source may have been edited after the introduction was written. */
export async function readModelIntroduction(
  cache: CacheDatabase,
  source: SourceRecord,
): Promise<Introduction | null> {
  const introduction = await readIntroduction(cache, source);
  return introduction && isValidFor(introduction.text, source) ? introduction : null;
}

/** Resolves to null when the model is unavailable or its reply fails validation. */
export async function generateModelIntroduction(
  introModel: IntroModel,
  cache: CacheDatabase,
  source: SourceRecord,
): Promise<Introduction | null> {
  const reply = await introModel.generate(extractModelInput(source));
  const text = cleanText((reply ?? '').replace(MARKDOWN_EMPHASIS, ''));
  if (!isValidFor(text, source)) {
    return null;
  }
  const introduction = createIntroduction(source, text, 'onDeviceModel');
  await writeIntroduction(cache, introduction);
  return introduction;
}
