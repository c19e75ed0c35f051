import { t } from "@lingui/core/macro";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useExcuseAbsence, useSendMissingAlert } from "@/queries/checkIns";
import type { TodayStudent } from "@/services/generated/api.schemas";
import { radii, sizes, type Tone, useColors } from "@/theme";

interface FollowUpProps {
  lessonId: string;
  student: TodayStudent;
}

export function MissingAlertButton({ lessonId, student }: FollowUpProps) {
  const { mutate: sendAlert, isPending } = useSendMissingAlert(lessonId, student);
  if (student.is_missing_alert_undelivered) {
    return (
      <View
        accessible
        role="img"
        aria-label={t`${{ name: student.name }}’s guardians could not be reached`}
      >
        <LabelledTile label={t`Failed`} icon="bell-off-outline" tone="error" />
      </View>
    );
  }
  if (student.is_missing_alert_sent) {
    return (
      <View accessible role="img" aria-label={t`${{ name: student.name }}’s guardians were told`}>
        <LabelledTile label={t`Told`} icon="bell-check" tone="neutral" />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t`Tell ${{ name: student.name }}’s guardians`}
      requiresConnection
      disabled={isPending}
      onPress={() => sendAlert()}
    >
      <LabelledTile label={t`Tell`} icon="bell-ring-outline" tone="warning" isLoading={isPending} />
    </Touchable>
  );
}

export function ExcuseButton({ lessonId, student }: FollowUpProps) {
  const { mutate: excuseAbsence, isPending } = useExcuseAbsence(lessonId, student);
  return (
    <Touchable
      aria-label={t`Excuse ${{ name: student.name }}`}
      requiresConnection
      disabled={isPending}
      onPress={() => excuseAbsence()}
    >
      <LabelledTile
        label={t({ message: "Excuse", context: "on a tile of 44 points" })}
        icon="calendar-check-outline"
        tone="info"
        isLoading={isPending}
      />
    </Touchable>
  );
}

interface LabelledTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  isLoading?: boolean;
}

/** Has the size of the avatar that it replaces, so the row's height does not change. */
function LabelledTile({ label, icon, tone, isLoading }: LabelledTileProps) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}>
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        <Icon name={icon} color={tone} />
      )}
      <Text variant="tab" color={tone} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.icon,
  },
});
