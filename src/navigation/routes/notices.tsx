export type NoticesRoutes = Record<never, never>;

export const noticesRoutes = <></>;
