import { plural, t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";
import { Divider, ThemeProvider } from "react-native-paper";

import { Logo } from "@/components/artwork/Logo";
import { ProjectStrip } from "@/components/sharing/ProjectStrip";
import { StatRow } from "@/components/sharing/StatRow";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAcademy } from "@/hooks/account";
import type { Certificate, CourseProgressDetail } from "@/services/generated/api.schemas";
import { lightTheme, radii, spacing, useColors } from "@/theme";
import { formatFullDate } from "@/utils/dates";
import { formatNumber, joinDetails, preventLineBreaks } from "@/utils/text";

import { CertificateText } from "./CertificateText";

interface CertificateCardProps {
  detail: CourseProgressDetail;
  certificate: Certificate;
}

/** Has the light colours in both themes, so that every guardian shares the same image. */
export function CertificateCard({ detail, certificate }: CertificateCardProps) {
  const colors = useColors();
  const academy = useAcademy();
  const stats = listStats(detail);
  return (
    <ThemeProvider theme={lightTheme}>
      <Card style={[styles.card, { borderColor: colors.progress }]}>
        <View style={styles.titles}>
          <View style={styles.logo}>
            <Logo size={60} />
          </View>
          <Text variant="overline" color="accent" isCentered style={styles.overline}>
            {t`Course completed`}
          </Text>
          <CertificateText
            studentName={detail.student_name}
            courseTitle={detail.course_title}
            unitCount={certificate.unit_count}
          />
        </View>
        <ProjectStrip projects={detail.projects} maxCount={2} />
        {stats.length > 0 && <StatRow stats={stats} />}
        <Divider bold />
        <Text variant="caption" color="textSecondary" isCentered>
          {joinDetails(academy.name, preventLineBreaks(formatFullDate(certificate.completed_on)))}
        </Text>
      </Card>
    </ThemeProvider>
  );
}

/** Omits what the academy did not record. */
function listStats(detail: CourseProgressDetail) {
  const projectCount = detail.projects.length;
  return [
    { label: t`Solved`, count: detail.solved_count },
    { label: t`Average score`, count: detail.average_score ?? 0 },
    { label: plural(projectCount, { one: "Project", other: "Projects" }), count: projectCount },
  ]
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => ({ label, value: formatNumber(count) }));
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    borderWidth: 3,
    borderRadius: radii.sheet,
    boxShadow: "none",
  },
  titles: { gap: 6 },
  logo: { alignSelf: "center" },
  overline: { marginTop: spacing.md, marginBottom: spacing.xs },
});
