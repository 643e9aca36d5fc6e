import { createStore } from 'zustand/vanilla';

/** Carries a photo from the Camera screen to the form that opened it, since a route cannot hold a callback. */
export const cameraResultStore = createStore<{ requestId: string; uri: string } | null>(() => null);
