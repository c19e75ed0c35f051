export type FamilyRoutes = Record<never, never>;

export const familyRoutes = <></>;
