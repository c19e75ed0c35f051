import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { PhotoConsentSheet } from "@/components/consent/PhotoConsentSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { useAnswerPhotoConsent } from "@/queries/family";
import type { Child } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

/** Asks once about photos. The server records a skip too, so no other phone asks again. */
export function PhotoConsentCard({ child }: { child: Child }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const skip = useAnswerPhotoConsent(child.id, "skip");
  if (child.photo_consent_status !== "unasked") {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="camera-outline" />}
        title={t`See what ${{ name: child.name }} builds`}
        description={t`Teachers can add photos of projects if you allow it.`}
      />
      <Row wraps>
        <Button
          label={t`Decide later`}
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={skip.isPending}
          style={styles.button}
          onPress={() => skip.mutate()}
        />
        <Button
          label={t`Review photo consent`}
          isCompact
          style={styles.button}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && <PhotoConsentSheet child={child} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: 6 },
  button: { flexGrow: 1 },
});
