import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/accountRoutes';
import type { DeviceRoutes } from './routes/deviceRoutes';
import type { EditorRoutes } from './routes/editorRoutes';
import type { GuideRoutes } from './routes/guideRoutes';
import type { ListRoutes } from './routes/listRoutes';
import type { PlannerRoutes } from './routes/plannerRoutes';
import type { PostRoutes } from './routes/postRoutes';
import type { TripRoutes } from './routes/tripRoutes';

/** Tells the user why Sign in opened. `placeId` selects the picture. */
export interface SignInPrompt {
  title: string;
  message: string;
  placeId?: string;
}

export type TabParamList = {
  Home: undefined;
  Map: { placeId?: string } | undefined;
  MyList: undefined;
  Trip: undefined;
  Profile: undefined;
};

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountRoutes &
  DeviceRoutes &
  EditorRoutes &
  GuideRoutes &
  ListRoutes &
  PlannerRoutes &
  PostRoutes &
  TripRoutes;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
