import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { ProgressBar } from "@/components/dashboard/ProgressBar";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { SetupProgress } from "@/services/generated/api.schemas";

interface SetupChecklistProps {
  progress: SetupProgress;
  hasCourses: boolean;
}

/** Renders nothing once every step is done. */
export function SetupChecklist({ progress, hasCourses }: SetupChecklistProps) {
  const navigation = useNavigation();
  const steps = [
    {
      title: t`Add a course and its units`,
      buttonLabel: hasCourses ? t`Next: add units` : t`Next: add a course`,
      isDone: progress.has_units,
      onPress: () => navigation.navigate(hasCourses ? "Courses" : "CourseForm"),
    },
    {
      title: t`Schedule a class`,
      buttonLabel: t`Next: add a class`,
      isDone: progress.has_classes,
      onPress: () => navigation.navigate("ClassForm"),
    },
    {
      title: t`Add or import students`,
      buttonLabel: t`Next: add students`,
      isDone: progress.has_students,
      onPress: () => navigation.navigate("Tabs", { screen: "Students" }),
    },
    {
      title: t`Invite their parents`,
      buttonLabel: t`Next: invite parents`,
      isDone: progress.has_invited_parents,
      onPress: () => navigation.navigate("Invitations"),
    },
  ];
  const nextStep = steps.find((step) => !step.isDone);
  if (nextStep === undefined) {
    return null;
  }
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <HeroSurface>
      <View>
        <Text variant="overline" color="onHeroAccent">
          {t`Set up your academy`}
        </Text>
        <Text role="heading" variant="title" color="onHero">
          {t`${doneCount} of ${{ stepCount: steps.length }} steps done`}
        </Text>
      </View>
      <ProgressBar
        aria-label={t`Setup progress`}
        percent={(100 * doneCount) / steps.length}
        color="action"
        trackColor="heroBorder"
      />
      {steps.map(({ title, isDone }) => (
        <SetupStep key={title} title={title} isDone={isDone} />
      ))}
      <Button label={nextStep.buttonLabel} onPress={nextStep.onPress} />
    </HeroSurface>
  );
}

function SetupStep({ title, isDone }: { title: string; isDone: boolean }) {
  return (
    <Row accessible role="group" aria-label={isDone ? t`${title}: done` : t`${title}: to do`}>
      <Icon
        name={isDone ? "check-circle" : "circle-outline"}
        color={isDone ? "action" : "onHeroSecondary"}
      />
      <Text color={isDone ? "onHeroSecondary" : "onHero"}>{title}</Text>
    </Row>
  );
}
