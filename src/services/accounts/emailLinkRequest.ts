import { dateTimeField, emailField } from '@fantail/domain';
import { object, type InferType } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

const emailLinkRequestSchema = object({ email: emailField, sentAt: dateTimeField });

/** The last link that this device requested. A link does not contain its address and can arrive on a cold start. */
export const EMAIL_LINK_REQUEST_QUERY: StoredQuery<InferType<typeof emailLinkRequestSchema>> = {
  key: getDeviceKey('emailLinkRequest'),
  schema: emailLinkRequestSchema,
};
