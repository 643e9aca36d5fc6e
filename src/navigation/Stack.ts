import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** A native iOS modal would cover the sheets and toasts at the app's root, so a form only slides up like one. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};

/** From iOS 26 a swipe anywhere on a screen goes back, which conflicts with a carousel or a map. */
export const PANNABLE_SCREEN_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
