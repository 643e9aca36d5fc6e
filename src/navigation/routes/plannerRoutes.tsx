export type PlannerRoutes = { RoutePlan: undefined; Passport: undefined };

export const plannerScreens = <></>;
