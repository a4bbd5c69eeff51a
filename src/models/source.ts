import type {components} from './api.generated';

export type SourceRecord = components['schemas']['SourceRecord'];

/** The highest-priority source that the phone has for a place. */
export interface BestSource {
  /** Its text is cleaned. */
  source: SourceRecord;
  /** `summary` is the opening that came with the place; `partial` may yet be outranked. */
  completeness: 'summary' | 'partial' | 'complete';
}
