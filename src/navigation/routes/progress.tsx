export type ProgressRoutes = Record<never, never>;

export const progressRoutes = <></>;
