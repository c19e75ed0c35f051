export type StudentsRoutes = Record<never, never>;

export const studentsRoutes = <></>;
