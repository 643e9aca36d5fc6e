export { createPassport, type CategoryTotal, type Passport, type PassportStamp } from './createPassport';
export { getStampTitle } from './getStampTitle';
