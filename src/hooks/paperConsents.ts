import * as api from "@/services/generated/api";
import type { PaperConsentBatch } from "@/services/generated/api.schemas";

import { performWrite } from "./mutations";

export function addPaperConsents(batch: PaperConsentBatch): Promise<void> {
  return performWrite(api.addPaperConsents(batch));
}
