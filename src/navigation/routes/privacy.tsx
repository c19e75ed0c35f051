export type PrivacyRoutes = Record<never, never>;

export const privacyRoutes = <></>;
