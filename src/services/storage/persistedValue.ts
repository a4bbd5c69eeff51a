import {type GenericSchema, parseJson, pipe, safeParse, string} from 'valibot';
import type {KeyValueStore} from './keyValueStore';

export interface PersistedValue<Value> {
  /** Resolves to null when nothing is stored or the stored text fails the schema. */
  read(store: KeyValueStore): Promise<Value | null>;
  write(store: KeyValueStore, value: Value): Promise<void>;
}

/** `key` ends in the format version, so that a later format can read and convert this one. */
export function definePersistedValue<Value>(
  key: `${string}.v${number}`,
  schema: GenericSchema<unknown, Value>,
): PersistedValue<Value> {
  const textSchema = pipe(string(), parseJson(), schema);
  return {
    async read(store) {
      const result = safeParse(textSchema, await store.getItem(key));
      return result.success ? result.output : null;
    },
    write: (store, value) => store.setItem(key, JSON.stringify(value)),
  };
}
