import * as api from "@/services/generated/api";
import type { Academy, AcademyInput } from "@/services/generated/api.schemas";

import { performWrite } from "./mutations";

export function createAcademy(input: AcademyInput): Promise<Academy> {
  return performWrite(api.createAcademy(input));
}
