import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type ControlProps, Touchable } from "@/components/ui/Touchable";
import { useExcuseAbsence, useSendMissingAlert } from "@/hooks/checkIns";
import type { TodayStudent } from "@/services/generated/api.schemas";
import { radii, type Tone, useColors } from "@/theme";

interface FollowUpProps {
  lessonId: string;
  student: TodayStudent;
}

export function MissingAlertButton({ lessonId, student }: FollowUpProps) {
  const sendAlert = useSendMissingAlert(lessonId, student);
  if (student.is_missing_alert_sent) {
    return (
      <FollowUpButton
        label="Told"
        aria-label={`Told ${student.name}’s guardians`}
        icon="bell-check"
        tone="neutral"
        disabled
      />
    );
  }
  return (
    <FollowUpButton
      label="Tell"
      aria-label={`Tell ${student.name}’s guardians`}
      icon="bell-ring-outline"
      tone="warning"
      isLoading={sendAlert.isPending}
      onPress={() => sendAlert.mutate()}
    />
  );
}

export function ExcuseButton({ lessonId, student }: FollowUpProps) {
  const excuseAbsence = useExcuseAbsence(lessonId, student);
  return (
    <FollowUpButton
      label="Excuse"
      aria-label={`Excuse ${student.name}`}
      icon="calendar-check-outline"
      tone="info"
      isLoading={excuseAbsence.isPending}
      onPress={() => excuseAbsence.mutate()}
    />
  );
}

interface FollowUpButtonProps extends ControlProps {
  label: string;
  icon: IconName;
  tone: Tone;
  isLoading?: boolean;
}

/** Has the size of the avatar that it replaces, so the row's height does not change. */
function FollowUpButton({ label, icon, tone, isLoading, ...controlProps }: FollowUpButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      requiresConnection
      disabled={isLoading}
      {...controlProps}
      style={[styles.button, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        <Icon name={icon} color={tone} />
      )}
      <Text variant="tab" color={tone} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.icon },
});
