export type DeviceRoutes = { FindMyCar: undefined; Downloads: undefined; Camera: { requestId: string } };

export const deviceScreens = <></>;
