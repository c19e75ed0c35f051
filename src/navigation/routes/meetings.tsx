export type MeetingsRoutes = Record<never, never>;

export const meetingsRoutes = <></>;
