import { CameraScreen } from '../../screens/CameraScreen';
import { CarSpotDetailsScreen } from '../../screens/CarSpotDetailsScreen';
import { DownloadsScreen } from '../../screens/DownloadsScreen';
import { FindMyCarScreen } from '../../screens/FindMyCarScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type DeviceRoutes = {
  FindMyCar: { draftNote?: string } | undefined;
  CarSpotDetails: { draftNote?: string } | undefined;
  Camera: { requestId: string };
  Downloads: undefined;
};

export const deviceScreens = (
  <>
    <Stack.Screen name="FindMyCar" getComponent={() => FindMyCarScreen} />
    <Stack.Screen
      name="CarSpotDetails"
      getComponent={() => CarSpotDetailsScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen name="Camera" getComponent={() => CameraScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="Downloads" getComponent={() => DownloadsScreen} />
  </>
);
