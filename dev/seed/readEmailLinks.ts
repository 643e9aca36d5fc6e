import { array, object, string } from 'yup';
import { DEV_PROJECT_ID, getDevOrigin } from '../environment';

const OOB_CODES_URL = `${getDevOrigin('auth')}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`;

const responseSchema = object({
  oobCodes: array(
    object({ email: string().required(), oobCode: string().required(), oobLink: string().required() }),
  ).required(),
});

interface EmailLink {
  oobCode: string;
  oobLink: string;
}

/** Returns the unused links that the Auth emulator would have e-mailed to `email`, oldest first. */
export async function readEmailLinks(email: string): Promise<EmailLink[]> {
  const response = await fetch(OOB_CODES_URL);
  return responseSchema.validateSync(await response.json()).oobCodes.filter((link) => link.email === email);
}

export async function readLatestEmailLink(email: string): Promise<EmailLink> {
  const link = (await readEmailLinks(email)).at(-1);
  if (!link) throw new Error(`The Auth emulator has no unused link for "${email}"`);
  return link;
}
