export type PasskeysRoutes = Record<never, never>;

export const passkeysRoutes = <></>;
