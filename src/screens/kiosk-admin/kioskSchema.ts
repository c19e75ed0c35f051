import { z } from "zod";

import { createNameSchema } from "@/utils/schemas";

export const kioskSchema = z.object({ name: createNameSchema("Enter a name for the kiosk.") });
