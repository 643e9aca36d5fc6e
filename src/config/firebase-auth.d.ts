import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Only the React Native bundle of firebase/auth has this export, and TypeScript resolves the browser typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
