import { t } from "@lingui/core/macro";
import { z } from "zod";

import { createNameSchema } from "@/utils/schemas";

export function createKioskSchema() {
  return z.object({ name: createNameSchema(t`Enter a name for the kiosk.`) });
}
