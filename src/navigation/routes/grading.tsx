export type GradingRoutes = Record<never, never>;

export const gradingRoutes = <></>;
