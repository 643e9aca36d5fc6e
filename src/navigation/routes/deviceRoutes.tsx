export type DeviceRoutes = { FindMyCar: undefined; Downloads: undefined };

export const deviceScreens = <></>;
