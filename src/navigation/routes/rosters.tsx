export type RostersRoutes = Record<never, never>;

export const rostersRoutes = <></>;
