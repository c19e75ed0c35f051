import * as api from "@/services/generated/api";
import type { DisplayNameInput } from "@/services/generated/api.schemas";

import { performWrite } from "./mutations";

export function updateDisplayName(input: DisplayNameInput): Promise<void> {
  return performWrite(api.updateDisplayName(input));
}
