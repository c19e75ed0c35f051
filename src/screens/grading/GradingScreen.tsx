import { t } from "@lingui/core/macro";

import { SettingsButton } from "@/components/layout/HeaderButtons";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { ListSkeleton, SkeletonBlock, CardSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useAcademy, useIsAdmin } from "@/hooks/account";
import type { TabScreenProps } from "@/navigation/types";
import { useSelectedGradingQuery } from "@/queries/grading";

import { SheetView } from "./sheet/SheetView";

const skeleton = (
  <>
    <CardSkeleton height={72} />
    <SkeletonBlock height={22} width="30%" />
    <ListSkeleton rowCount={6} />
  </>
);

export function GradingScreen({ navigation }: TabScreenProps<"Grading">) {
  const query = useSelectedGradingQuery();
  const academy = useAcademy();
  const isAdmin = useIsAdmin();
  if (query.data?.sheet) {
    const { sheet } = query.data;
    const selectionButton = (
      <IconButton
        icon="swap-horizontal"
        aria-label={t`Change class or date`}
        onPress={() => navigation.navigate("GradingSelection", { classId: sheet.class_id })}
      />
    );
    return (
      <SheetView
        key={sheet.class_id + sheet.date}
        query={query}
        sheet={sheet}
        leading={selectionButton}
      />
    );
  }
  return (
    <Screen overline={academy.name} title={t`Grading`} leading={null} trailing={<SettingsButton />}>
      <QueryBody query={query} errorTitle={t`We couldn’t load your class`} skeleton={skeleton}>
        {({ classes }) =>
          classes.length > 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title={t`No lessons yet`}
              message={t`Your first lesson appears here on its day.`}
              action={
                <Button
                  label={t`Choose a class and date`}
                  onPress={() => navigation.navigate("GradingSelection", {})}
                />
              }
            />
          ) : (
            <EmptyState
              icon="clipboard-edit-outline"
              title={t`No classes yet`}
              message={t`Once the academy has a class, you can record its results and feedback here.`}
              action={
                isAdmin && (
                  <Button label={t`Set up a class`} onPress={() => navigation.navigate("Admin")} />
                )
              }
            />
          )
        }
      </QueryBody>
    </Screen>
  );
}
