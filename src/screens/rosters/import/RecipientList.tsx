import { t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListCardSegment } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import type { GuardianInvitation } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

interface RecipientListProps {
  invitations: GuardianInvitation[];
  header: ReactNode;
}

export function RecipientList({ invitations, header }: RecipientListProps) {
  const recipients = [...groupStudentNamesByEmail(invitations)];
  return (
    <FlashList
      data={recipients}
      keyExtractor={([email]) => email}
      renderItem={({ item: [email, studentNames], index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === recipients.length - 1}>
          <ListRow
            title={email}
            description={t`Guardian of ${{ studentNames: studentNames.join(", ") }}`}
          />
        </ListCardSegment>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

function groupStudentNamesByEmail(invitations: GuardianInvitation[]): Map<string, string[]> {
  const namesByEmail = new Map<string, string[]>();
  for (const { email, student_name: studentName } of invitations) {
    namesByEmail.set(email, [...(namesByEmail.get(email) ?? []), studentName]);
  }
  return namesByEmail;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
