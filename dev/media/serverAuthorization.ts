/** Marks a request from the functions, which need no upload URL. It is not a secret. */
export const SERVER_AUTHORIZATION = 'Bearer dev-server';
