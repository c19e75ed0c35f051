import { z } from "zod";

import { createTextSchema } from "@/utils/schemas";

const MAX_URL_LENGTH = 2000;
const SCHEME = /^[a-z]+:/i;

const httpUrlSchema = z.url({ protocol: /^https?$/, hostname: /\./ });

/** A typed link, or null if it is blank. A link without a scheme gets "https://". */
export const materialUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .overwrite((text) => (text === "" || SCHEME.test(text) ? text : `https://${text}`))
  .refine(
    (url) => url === "" || httpUrlSchema.safeParse(url).success,
    "Enter a web link, such as example.com/loops.",
  )
  .transform((url) => url || null);

/** Returns, for example, "Material: example.com". */
export function describeMaterial(url: string | null): string | undefined {
  const host = url?.split(/[/?#]/)[2];
  return host && `Material: ${host.replace(/^www\./, "")}`;
}
