export type NotificationsRoutes = Record<never, never>;

export const notificationsRoutes = <></>;
