import { object, string, type InferType } from 'yup';
import { removeTrailingSlashes } from '../../functions/src/common/removeTrailingSlashes';

const requiredVariable = string().trim().required('The environment variable ${path} is not set');

/** The import stores URLs that start with these values, so a trailing slash would break every copied photo. */
function createBaseUrlVariable(pattern: RegExp, description: string) {
  return requiredVariable
    .transform((url: string) => removeTrailingSlashes(url).replace(/^\w+:/, (scheme) => scheme.toLowerCase()))
    .matches(pattern, {
      message: ({ path, value }) => `${path} must be ${description}, received "${value}"`,
      excludeEmptyString: true,
    });
}

const variablesSchema = object({
  CONTACT_EMAIL: requiredVariable.email('${path} must be an e-mail address in ASCII, received "${value}"'),
  MEDIA_BASE_URL: createBaseUrlVariable(/^https:\/\/\S+$/, 'an https URL'),
  MEDIA_BUCKET_URL: createBaseUrlVariable(/^https?:\/\/\S+$/, 'an http or https URL'),
  MEDIA_REGION: requiredVariable,
  MEDIA_ACCESS_KEY_ID: requiredVariable,
  MEDIA_SECRET_ACCESS_KEY: requiredVariable,
});

/** Returns the variables of --copy-photos, or throws a `ValidationError` that lists each missing or invalid one. */
export function parsePhotoCopyVariables(environment: object): InferType<typeof variablesSchema> {
  return variablesSchema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
}
