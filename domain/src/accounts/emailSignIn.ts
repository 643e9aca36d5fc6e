import { string } from 'yup';

export const SIGN_IN_PAGE_PATH = '/sign-in';
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;
const RESEND_COOLDOWN_SECONDS = 60;

/** Mail scanners wrap a link in a link of their own, which percent-encodes "=" once or more. */
const OOB_CODE_PATTERN = /oobCode(?:=|%(?:25)*3D)([\w-]{1,512})/i;
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export type SignInInput = { type: 'link'; oobCode: string } | { type: 'code'; code: string };

/** Also converts full-width characters, which East Asian keyboards produce, to ASCII. */
function removeWhitespace(text: string): string {
  return text.normalize('NFKC').replace(/[\s\u200b-\u200f]/g, '');
}

/** Accepts "Aroha <Aroha@Example.nz>", a "mailto:" prefix and the full stop that a double space inserts. */
function normalizeEmail(text: string): string {
  const address = /<([^<>]+)>/.exec(text)?.[1] ?? text;
  return removeWhitespace(address)
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/^mailto:|[.,;]$/g, '');
}

function normalizeSignInCode(text: string): string {
  return removeWhitespace(text).replace(/[.\u2010-\u2015-]/g, '');
}

export const emailField = string()
  .transform((value: unknown) => (typeof value === 'string' ? normalizeEmail(value) : value))
  .typeError('Enter your email address')
  .required('Enter your email address')
  .max(MAX_EMAIL_LENGTH, `An email address has at most ${MAX_EMAIL_LENGTH} characters`)
  .matches(/^[^@<>",;]+@(?:[a-z\d-]+\.)+[a-z\d-]{2,}$/, {
    message: 'Enter an address like name@example.com',
    excludeEmptyString: true,
  });

export const signInCodeField = string()
  .transform((value: unknown) => (typeof value === 'string' ? normalizeSignInCode(value) : value))
  .required()
  .matches(SIGN_IN_CODE_PATTERN, `The code has ${SIGN_IN_CODE_LENGTH} digits`);

/** Extracts the secret from a pasted sign-in link or a typed code. Returns null when `text` is neither. */
export function parseSignInInput(text: string): SignInInput | null {
  const oobCode = OOB_CODE_PATTERN.exec(removeWhitespace(text))?.[1];
  if (oobCode) return { type: 'link', oobCode };
  const code = normalizeSignInCode(text);
  return SIGN_IN_CODE_PATTERN.test(code) ? { type: 'code', code } : null;
}

/** Returns the seconds until another link may be sent. A clock that was set back ends the cooldown. */
export function getResendDelaySeconds(sentAt: string, now: Date): number {
  const elapsedSeconds = Math.floor((now.getTime() - Date.parse(sentAt)) / 1000);
  return elapsedSeconds < 0 ? 0 : Math.max(0, RESEND_COOLDOWN_SECONDS - elapsedSeconds);
}
