import { t } from "@lingui/core/macro";

import { optionalLinkSchema } from "@/utils/links";

export const materialUrlSchema = optionalLinkSchema.transform((url) => url || null);

/** Returns, for example, "Material: example.com". */
export function describeMaterial(url: string | null): string | undefined {
  const host = url?.split(/[/?#]/)[2]?.replace(/^www\./, "");
  return host && t`Material: ${host}`;
}
