import { getAcademy } from "@/hooks/account";
import { performWrite } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import { updateCachedAccount } from "@/services/account";
import * as api from "@/services/generated/api";
import type {
  Academy,
  AcademyInput,
  AcademySettings,
  UpdateAcademyParams,
} from "@/services/generated/api.schemas";

export async function fetchAcademy(): Promise<Academy> {
  return getAcademy(await api.getAccount());
}

export function createAcademy(input: AcademyInput): Promise<void> {
  return performWrite(
    api.createAcademy(input).then((academy) =>
      updateCachedAccount(() => ({
        academy,
        role: "admin",
        display_name: input.admin_name,
        needs_setup: true,
      })),
    ),
  );
}

export async function updateAcademy(settings: AcademySettings, params: UpdateAcademyParams) {
  const { timetable_change, ...academy } = await api.updateAcademy(settings, params);
  if (!params.preview) {
    await updateCachedAccount(() => ({ academy }));
  }
  return { timetable_change };
}

export function useAdminOverviewQuery() {
  return useScreenQuery({ queryKey: ["admin-overview"], queryFn: () => api.getAdminOverview() });
}
