import * as schema from 'valibot';
import {DEFAULT_SETTINGS, MAX_LABEL_CAP, MIN_LABEL_CAP, type Settings} from '../../models/settings';
import {definePersistedValue} from './persistedValue';

const labelCapSchema = schema.pipe(
  schema.number(),
  schema.integer(),
  schema.minValue(MIN_LABEL_CAP),
  schema.maxValue(MAX_LABEL_CAP),
);

/** A missing or invalid field takes its default, and the other fields are kept. */
export const persistedSettings = definePersistedValue<Settings>(
  'settings.v1',
  schema.object({
    units: schema.fallback(schema.picklist(['metric', 'imperial']), DEFAULT_SETTINGS.units),
    voice: schema.fallback(schema.boolean(), DEFAULT_SETTINGS.voice),
    labelCap: schema.fallback(labelCapSchema, DEFAULT_SETTINGS.labelCap),
    onboarded: schema.fallback(schema.boolean(), DEFAULT_SETTINGS.onboarded),
    hasIntroModelConsent: schema.fallback(schema.boolean(), DEFAULT_SETTINGS.hasIntroModelConsent),
  }),
);
