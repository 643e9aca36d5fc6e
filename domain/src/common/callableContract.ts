import { object } from 'yup';

/** The part of a yup schema that converts untrusted data to a typed value or throws. */
export interface Validator<Value> {
  validateSync(value: unknown, options?: { stripUnknown?: boolean }): Value;
}

/** The name and payload schemas of a callable function, shared by the app and the server. */
export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: Validator<Request>;
  responseSchema: Validator<Response>;
}

export const emptySchema = object({});

/** Sydney, the Cloud Functions region nearest to New Zealand. */
export const FUNCTIONS_REGION = 'australia-southeast1';
