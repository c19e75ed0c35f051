import { t } from "@lingui/core/macro";
import { z } from "zod";

import { createNameSchema } from "@/utils/schemas";

export type StudentValues = z.input<ReturnType<typeof createStudentSchema>>;

export function createStudentSchema() {
  return z.object({
    name: createNameSchema(t`Enter the student’s name.`),
    birth_date: z.string().min(1, t`Choose the date of birth.`),
    school_level: z.enum(["elementary", "middle"], t`Choose a school level.`),
  });
}

export function createPaperConsentSchema() {
  return z.object({
    guardian_name: createNameSchema(t`Enter the guardian’s name.`),
    signed_on: z.string(),
  });
}

/** `paper_consent` is validated, and sent, only if `hasPaperConsent` is true. */
export function createNewStudentSchema() {
  const baseSchema = createStudentSchema().extend({ class_id: z.string().nullable() });
  return z.discriminatedUnion("hasPaperConsent", [
    baseSchema.extend({ hasPaperConsent: z.literal(false) }),
    baseSchema.extend({
      hasPaperConsent: z.literal(true),
      paper_consent: createPaperConsentSchema(),
    }),
  ]);
}
