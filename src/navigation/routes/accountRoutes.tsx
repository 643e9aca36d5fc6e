import { SignInScreen } from '../../screens/SignInScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';
import type { SignInPrompt } from '../types';

export type AccountRoutes = {
  SignIn: SignInPrompt | undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
