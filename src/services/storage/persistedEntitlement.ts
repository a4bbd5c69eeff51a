import * as schema from 'valibot';
import type {Entitlement} from '../../models/entitlement';
import {definePersistedValue} from './persistedValue';

export const persistedEntitlement = definePersistedValue<Entitlement>(
  'entitlement.v1',
  schema.object({
    explorer: schema.boolean(),
    purchaseToken: schema.string(),
    verifiedAt: schema.nullable(schema.string()),
  }),
);
