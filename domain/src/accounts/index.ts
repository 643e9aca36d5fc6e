export * from './accountContracts';
export * from './displayName';
export * from './emailSignIn';
export * from './getPrivacyPolicy';
export * from './getTermsOfUse';
export * from './LegalDocument';
export * from './profileWrites';
export * from './userSchemas';
