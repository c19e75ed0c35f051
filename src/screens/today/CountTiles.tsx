import { HeroStatTiles } from "@/components/dashboard/StatTiles";
import type { Today } from "@/services/generated/api.schemas";

export function CountTiles({ counts }: { counts: Today["counts"] | undefined }) {
  return (
    <HeroStatTiles
      stats={[
        { label: "Here", value: `${counts?.here ?? "—"}`, icon: "check-circle" },
        { label: "Late", value: `${counts?.late ?? "—"}`, icon: "clock-outline" },
        { label: "Not here yet", value: `${counts?.missing ?? "—"}`, icon: "account-clock" },
      ]}
    />
  );
}
