import type { Student } from "@/services/generated/api.schemas";

export type NamedStudent = Pick<Student, "id" | "name">;
