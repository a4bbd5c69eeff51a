import type {components} from './api.generated';

export type SourceRecord = components['schemas']['SourceRecord'];
export type SourceProvider = components['schemas']['SourceProvider'];
