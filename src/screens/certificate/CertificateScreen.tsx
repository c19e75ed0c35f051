import { t } from "@lingui/core/macro";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { ShareImageButton } from "@/components/sharing/ShareImageButton";
import { EmptyState } from "@/components/states/EmptyState";
import { OfflineBanner } from "@/components/states/OfflineBanner";
import { QueryPlaceholder } from "@/components/states/QueryPlaceholder";
import { CardSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useCourseProgressQuery } from "@/queries/progress";
import { spacing, useColors } from "@/theme";

import { CertificateCard } from "./CertificateCard";
import { Confetti } from "./Confetti";

const HEADER_HEIGHT = 76;

export function CertificateScreen({ route }: StackScreenProps<"Certificate">) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { closeScreen, popToScreen } = useScreenExit();
  const imageRef = useRef<View>(null);
  const query = useCourseProgressQuery(route.params.studentId, route.params.courseId);
  const detail = query.data;
  return (
    <ScrollView bounces={false} style={{ backgroundColor: colors.heroBottom }}>
      {isFocused && <StatusBar style="light" />}
      <IconButton
        icon="close"
        aria-label={t`Close`}
        variant="hero"
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        onPress={closeScreen}
      />
      <View ref={imageRef} collapsable={false}>
        <HeroSurface style={[styles.backdrop, { paddingTop: insets.top + HEADER_HEIGHT }]}>
          {detail === undefined && (
            <QueryPlaceholder
              query={query}
              errorTitle={t`We couldn’t load this certificate`}
              skeleton={<CardSkeleton height={420} />}
            />
          )}
          {detail?.certificate === null && (
            <EmptyState
              icon="trophy-outline"
              title={t`No certificate yet`}
              message={t`It appears here when every unit of ${{ courseTitle: detail.course_title }} is completed.`}
              action={
                <Button
                  label={t`See ${{ name: detail.student_name }}’s trail`}
                  onPress={() => popToScreen("CourseProgress", route.params)}
                />
              }
            />
          )}
          {detail?.certificate && (
            <>
              <Confetti top={insets.top} />
              <CertificateCard detail={detail} certificate={detail.certificate} />
            </>
          )}
        </HeroSurface>
      </View>
      {detail && (
        <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.xxl }]}>
          <OfflineBanner updatedAt={query.updatedAt} hasRefetchFailed={query.error !== null} />
          {detail.certificate && (
            <ShareImageButton
              viewRef={imageRef}
              title={`${detail.student_name} - ${detail.course_title}`}
            />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: "absolute", left: spacing.lg, zIndex: 1 },
  backdrop: { borderRadius: 0 },
  actions: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
