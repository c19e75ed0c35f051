import { StyleSheet } from "react-native";

import { CurrentStatusCard } from "@/components/attendance/CurrentStatusCard";
import { HeroSurface } from "@/components/dashboard/HeroSurface";
import type { CurrentStatus, StudySummary } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

import { StudyTiles } from "./StudyTiles";

interface StatusHeroProps {
  status: CurrentStatus;
  study: StudySummary;
  updatedAt: number;
}

/** The content of Home's header, as a card. */
export function StatusHero({ status, study, updatedAt }: StatusHeroProps) {
  return (
    <HeroSurface style={styles.hero}>
      <CurrentStatusCard status={status} updatedAt={updatedAt} />
      <StudyTiles study={study} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.sm },
});
