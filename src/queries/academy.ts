import { getAcademy } from "@/hooks/account";
import { performWrite } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { Academy, AcademyInput, AcademySettings } from "@/services/generated/api.schemas";

export async function fetchAcademy(): Promise<Academy> {
  return getAcademy(await api.getAccount());
}

export function createAcademy(input: AcademyInput): Promise<Academy> {
  return performWrite(api.createAcademy(input));
}

export function updateAcademy(settings: AcademySettings): Promise<Academy> {
  return performWrite(api.updateAcademy(settings));
}

export function useAdminOverviewQuery() {
  return useScreenQuery({ queryKey: ["admin-overview"], queryFn: () => api.getAdminOverview() });
}
