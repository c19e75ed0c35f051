export type AcademyRoutes = Record<never, never>;

export const academyRoutes = <></>;
