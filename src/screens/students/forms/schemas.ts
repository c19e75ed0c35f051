import { z } from "zod";

import { createNameSchema } from "@/utils/schemas";

export const studentSchema = z.object({
  name: createNameSchema("Enter the student’s name."),
  birth_date: z.string().min(1, "Choose the date of birth."),
  school_level: z.enum(["elementary", "middle"], "Choose a school level."),
});

export const paperConsentSchema = z.object({
  guardian_name: createNameSchema("Enter the guardian’s name."),
  signed_on: z.string(),
});

const studentWithClassSchema = studentSchema.extend({ class_id: z.string().nullable() });

/** `paper_consent` is validated, and sent, only if `hasPaperConsent` is true. */
export const newStudentSchema = z.discriminatedUnion("hasPaperConsent", [
  studentWithClassSchema.extend({ hasPaperConsent: z.literal(false) }),
  studentWithClassSchema.extend({
    hasPaperConsent: z.literal(true),
    paper_consent: paperConsentSchema,
  }),
]);
