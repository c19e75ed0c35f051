import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { GradeEntry, UnitLabel } from "@/services/generated/api.schemas";

import { EntrySummary } from "./EntrySummary";

interface ConflictCardProps {
  /** The newer entry, or null if it was deleted. */
  entry: GradeEntry | null;
  units: UnitLabel[];
  onKeepDraft: () => void;
  onDiscardDraft: () => void;
}

export function ConflictCard({ entry, units, onKeepDraft, onDiscardDraft }: ConflictCardProps) {
  const editorName = entry?.updated_by_name ?? "A colleague";
  const change = entry ? "published the version below" : "deleted these results";
  return (
    <>
      <Card>
        <Banner
          tone="warning"
          icon="account-edit-outline"
          message={`${editorName} ${change} after you started. Choose which to keep.`}
        />
        {entry && (
          <>
            <SectionHeading title="Their version" />
            <EntrySummary entry={entry} units={units} />
          </>
        )}
        <Row wraps>
          <Button
            label="Keep theirs"
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={onDiscardDraft}
          />
          <Button
            label="Keep mine"
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={onKeepDraft}
          />
        </Row>
      </Card>
      <SectionHeading title="Your version" />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
