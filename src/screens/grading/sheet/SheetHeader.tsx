import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { setRowsIncluded, type SheetDraft } from "@/drafts/draft";
import { getSheetKey, saveDraft } from "@/drafts/store";

import { summarizeSharedValues } from "../gradingText";
import { OtherDraftBanners } from "../OtherDraftBanners";

export function SheetHeader({ sheetDraft }: { sheetDraft: SheetDraft }) {
  const navigation = useNavigation();
  const { sheet, shared, includedRows } = sheetDraft;
  if (includedRows.length === 0) {
    return <OtherDraftBanners sheetKey={getSheetKey(sheet)} />;
  }
  const summary = summarizeSharedValues(shared.values, sheet);
  const scoresButton = (
    <Button
      label={t`Enter scores`}
      icon="dialpad"
      variant="text"
      isCompact
      onPress={() => navigation.navigate("GradingScores", getSheetKey(sheet))}
    />
  );
  return (
    <>
      <OtherDraftBanners sheetKey={getSheetKey(sheet)} />
      {sheet.units.length === 0 && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t`Scores and problems need a unit. An admin can add units to this course under Admin.`}
        />
      )}
      <Touchable onPress={() => navigation.navigate("GradingSharedValues", getSheetKey(sheet))}>
        <HeroSurface style={styles.hero}>
          <View style={styles.text}>
            <Text variant="overline" color="onHeroAccent">{t`For everyone`}</Text>
            <Text variant="bodyBold" color="onHero">
              {summary || t`Set minutes and a comment once`}
            </Text>
          </View>
          <Icon name="pencil-outline" color="onHeroAccent" size={22} />
        </HeroSurface>
      </Touchable>
      <NotCheckedInBanner sheetDraft={sheetDraft} />
      <SectionHeading
        title={plural(
          { studentCount: includedRows.length },
          { one: "# student", other: "# students" },
        )}
        action={sheet.units.length > 0 && scoresButton}
      />
    </>
  );
}

/** The lesson's first check-in takes everyone else off the sheet, also during a draft. */
function NotCheckedInBanner({ sheetDraft }: { sheetDraft: SheetDraft }) {
  const rows = sheetDraft.rows.filter(({ student, isIncluded, hasChanges }) => {
    const isLeftOut = student.is_left_out || hasChanges;
    const isExpected = student.is_on_roster && student.attendance_status === null;
    return !isIncluded && !isLeftOut && isExpected && student.is_recording_allowed;
  });
  if (rows.length === 0) {
    return null;
  }
  const includeRows = () => saveDraft(sheetDraft, setRowsIncluded(sheetDraft.draft, rows, true));
  return (
    <Banner
      tone="info"
      icon="account-clock-outline"
      message={plural(
        { studentCount: rows.length },
        {
          one: "# student isn’t checked in and is left out.",
          other: "# students aren’t checked in and are left out.",
        },
      )}
      action={{ label: t`Include`, onPress: includeRows }}
    />
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: 2 },
});
