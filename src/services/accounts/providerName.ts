import { displayNameField } from '@fantail/domain';
import { object, string, type InferType } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

const providerNameSchema = object({ providerId: string().required(), displayName: displayNameField });

/** Apple provides a name only on the first authorization, so the name is stored until the profile exists. */
export const PROVIDER_NAME_QUERY: StoredQuery<InferType<typeof providerNameSchema>> = {
  key: getDeviceKey('providerName'),
  schema: providerNameSchema,
};
