export type AttendanceRoutes = Record<never, never>;

export const attendanceRoutes = <></>;
