import { HttpsError } from 'firebase-functions/v2/https';
import { findAbusiveText } from './findAbusiveText';

/** Throws "invalid-argument", quoting the first match, when `text` is abusive or obscene. */
export function assertAcceptableText(text: string): void {
  const matchedText = findAbusiveText(text);
  if (matchedText === undefined) return;
  throw new HttpsError('invalid-argument', `Keep it friendly — reword “${matchedText}” and send it again`);
}
