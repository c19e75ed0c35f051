import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { SettingsButton } from "@/components/layout/HeaderButtons";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryPlaceholder } from "@/components/states/QueryPlaceholder";
import { ListSkeleton, SkeletonBlock, CardSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useGradingStore } from "@/drafts/store";
import { useAcademy } from "@/hooks/account";
import { useSelectedGradingQuery } from "@/queries/grading";

import { NoClassesState } from "./NoClassesState";
import { OtherDraftBanners } from "./OtherDraftBanners";
import { SheetView } from "./sheet/SheetView";

const skeleton = (
  <>
    <CardSkeleton height={72} />
    <SkeletonBlock height={22} width="30%" />
    <ListSkeleton rowCount={6} />
  </>
);

export function GradingScreen() {
  const query = useSelectedGradingQuery();
  const selectedKey = useGradingStore((state) => state.selection?.sheetKey);
  const academy = useAcademy();
  const sheet = query.data?.sheet;
  if (sheet) {
    return (
      <SheetView
        key={sheet.class_id + sheet.date}
        query={query}
        sheet={sheet}
        leading={<SelectionButton classId={sheet.class_id} />}
      />
    );
  }
  const stateProps = { query, errorTitle: t`We couldn’t load your class`, skeleton };
  // While this sheet is loading or has failed, another can still be opened from the cache.
  const isUnavailable = query.data === undefined;
  return (
    <Screen
      overline={academy.name}
      title={t`Grading`}
      leading={isUnavailable ? <SelectionButton classId={selectedKey?.classId} /> : null}
      trailing={<SettingsButton />}
    >
      {isUnavailable ? (
        <ScrollBody>
          <OtherDraftBanners sheetKey={selectedKey} />
          <QueryPlaceholder {...stateProps} />
        </ScrollBody>
      ) : (
        <QueryBody {...stateProps}>
          {({ classes: [firstClass] }) => (
            <>
              <OtherDraftBanners />
              {firstClass ? <NoLessonsState classId={firstClass.id} /> : <NoClassesState />}
            </>
          )}
        </QueryBody>
      )}
    </Screen>
  );
}

function SelectionButton({ classId }: { classId?: string }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="swap-horizontal"
      aria-label={t`Change class or date`}
      onPress={() => navigation.navigate("GradingSelection", { classId })}
    />
  );
}

function NoLessonsState({ classId }: { classId: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t`No lessons yet`}
      message={t`Your first lesson appears here on its day.`}
      action={
        <Button
          label={t`Choose a class and date`}
          onPress={() => navigation.navigate("GradingSelection", { classId })}
        />
      }
    />
  );
}
