import { t } from "@lingui/core/macro";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { useKeypadQuery } from "@/queries/keypad";
import { useIsOffline } from "@/state/connectionStore";

import { AboutPanel } from "./AboutPanel";
import { DigitBoxes } from "./DigitBoxes";
import { ErrorPanel } from "./ErrorPanel";
import { KeyGrid } from "./KeyGrid";
import { KeypadHeader } from "./KeypadHeader";
import { useKeypadLayout } from "./keypadLayout";
import { describeOutage, OutageNotice } from "./OutageNotice";
import { useNumberEntry } from "./useNumberEntry";
import { VisitPanel } from "./VisitPanel";

const PLACEHOLDER_DIGIT_COUNT = 4;
const COLUMN_WIDTH = 336;
const COLUMN_GAP = 36;

export function KeypadScreen() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { isLandscape, scale } = useKeypadLayout();
  const isOffline = useIsOffline();
  const { data: keypad, isError } = useKeypadQuery();
  const minDigitCount = keypad?.min_digit_count ?? PLACEHOLDER_DIGIT_COUNT;
  const maxDigitCount = keypad?.max_digit_count ?? PLACEHOLDER_DIGIT_COUNT;
  const entry = useNumberEntry(maxDigitCount);
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const outage = describeOutage({ keypad, isOffline, isError });
  const isPanelOpen = Boolean(entry.visit || entry.error || isAboutOpen);

  return (
    <HeroSurface style={styles.screen}>
      <StatusBar style="light" />
      <SafeAreaView
        aria-hidden={isPanelOpen}
        style={[styles.content, isLandscape && styles.landscape, { gap: COLUMN_GAP * scale }]}
      >
        <View style={{ width: COLUMN_WIDTH * scale }}>
          <KeypadHeader
            academyName={keypad?.academy_name}
            title={outage?.title ?? (entry.isPending ? t`One moment…` : t`Type your number`)}
            isDisabled={isPanelOpen}
            onLogoPress={() => setIsAboutOpen(true)}
          />
          {outage ? (
            <OutageNotice outage={outage} />
          ) : (
            <DigitBoxes
              digits={entry.digits}
              boxCount={maxDigitCount}
              isMasked={entry.visit !== undefined}
            />
          )}
        </View>
        <KeyGrid
          width={COLUMN_WIDTH * scale}
          isDisabled={!keypad || outage !== null || entry.isPending || isPanelOpen}
          hasSubmitKey={minDigitCount < maxDigitCount}
          canSubmit={entry.digits.length >= minDigitCount}
          onDigit={entry.appendDigit}
          onDelete={entry.deleteDigit}
          onSubmit={() => entry.sendNumber("lookup")}
        />
      </SafeAreaView>
      {entry.visit && (
        <VisitPanel
          key={entry.visit.state}
          visit={entry.visit}
          isPending={entry.isPending}
          onConfirm={entry.sendNumber}
          onClose={entry.resetEntry}
        />
      )}
      {entry.error && <ErrorPanel error={entry.error} onClose={entry.resetEntry} />}
      {isAboutOpen && (
        <AboutPanel kioskName={keypad?.kiosk_name} onClose={() => setIsAboutOpen(false)} />
      )}
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: 0, borderRadius: 0 },
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
  landscape: { flexDirection: "row" },
});
