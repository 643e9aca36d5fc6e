import { object, string, ValidationError, type InferType } from 'yup';

const requiredVariable = string().trim().required('${path} is not set');
const baseUrlVariable = requiredVariable
  .transform((url: string) => url.replace(/\/+$/, ''))
  .matches(/^https:\/\/\S+$/, {
    message: '${path} must be an https URL, received "${value}"',
    excludeEmptyString: true,
  });

/** The environment variables of a preview or production build. .env.example describes each one. */
const releaseVariablesSchema = object({
  APP_IDENTIFIER: requiredVariable,
  CONTACT_EMAIL: requiredVariable.email('${path} must be an e-mail address, received "${value}"'),
  FIREBASE_API_KEY: requiredVariable,
  FIREBASE_APP_ID: requiredVariable,
  FIREBASE_PROJECT_ID: requiredVariable,
  GOOGLE_IOS_CLIENT_ID: requiredVariable,
  GOOGLE_WEB_CLIENT_ID: requiredVariable,
  GOOGLE_MAPS_ANDROID_API_KEY: requiredVariable,
  GOOGLE_MAPS_IOS_API_KEY: string().trim().default(''),
  GOOGLE_SERVICES_JSON: requiredVariable,
  GOOGLE_SERVICES_PLIST: requiredVariable,
  MEDIA_BASE_URL: baseUrlVariable,
  PAGES_BASE_URL: baseUrlVariable,
});

export type ReleaseVariables = InferType<typeof releaseVariablesSchema>;

/** Returns only the known variables, or throws an error that names each missing or invalid one. */
export function parseReleaseVariables(variables: object): ReleaseVariables {
  try {
    return releaseVariablesSchema.validateSync({ ...variables }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(`Invalid release configuration: ${error.errors.join('; ')}. See .env.example.`);
  }
}
