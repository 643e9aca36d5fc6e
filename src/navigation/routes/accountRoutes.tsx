import { AboutScreen } from '../../screens/AboutScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { LegalScreen } from '../../screens/LegalScreen';
import { SignInInboxScreen } from '../../screens/SignInInboxScreen';
import { SignInLinkScreen } from '../../screens/SignInLinkScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';
import type { SignInPrompt } from '../types';

export type AccountRoutes = {
  SignIn: SignInPrompt | undefined;
  SignInInbox: { email: string; illustrationId?: string };
  SignInLink: { oobCode?: string } | undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export const accountScreens = (
  <>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="SignInInbox" getComponent={() => SignInInboxScreen} />
    <Stack.Screen name="SignInLink" getComponent={() => SignInLinkScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
  </>
);
