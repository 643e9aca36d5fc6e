import { memo } from 'react';
import { accountScreens } from './routes/accountRoutes';
import { deviceScreens } from './routes/deviceRoutes';
import { editorScreens } from './routes/editorRoutes';
import { guideScreens } from './routes/guideRoutes';
import { listScreens } from './routes/listRoutes';
import { plannerScreens } from './routes/plannerRoutes';
import { postScreens } from './routes/postRoutes';
import { tripScreens } from './routes/tripRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** Routes use `getComponent`, so that with inline requires a screen's modules load when it first opens. */
export const RootNavigator = memo(function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {guideScreens}
      {listScreens}
      {plannerScreens}
      {deviceScreens}
      {accountScreens}
      {postScreens}
      {tripScreens}
      {editorScreens}
    </Stack.Navigator>
  );
});
