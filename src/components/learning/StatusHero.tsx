import { StyleSheet } from "react-native";

import { CurrentStatusCard } from "@/components/attendance/CurrentStatusCard";
import { HeroSurface } from "@/components/dashboard/HeroSurface";
import type { CurrentStatus, StudySummary } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

import { StudyTiles } from "./StudyTiles";

/** The content of Home's header, as a card. */
export function StatusHero({ status, study }: { status: CurrentStatus; study: StudySummary }) {
  return (
    <HeroSurface style={styles.hero}>
      <CurrentStatusCard status={status} />
      <StudyTiles study={study} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.sm },
});
