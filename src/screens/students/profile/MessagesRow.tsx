import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { StudentGuardian } from "@/services/generated/api.schemas";

interface MessagesRowProps {
  studentId: string;
  guardians: StudentGuardian[];
}

/** Opens the conversation with the only one of `guardians`, or asks with which one. */
export function MessagesRow({ studentId, guardians }: MessagesRowProps) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyGuardian = guardians.length === 1 ? guardians[0] : undefined;

  function openConversation(guardian: StudentGuardian) {
    setIsSheetOpen(false);
    navigation.navigate("Conversation", { studentId, parentId: guardian.parent_id });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="forum-outline" />}
        title={t`Messages`}
        description={
          onlyGuardian ? t`With ${{ guardianName: onlyGuardian.name }}` : t`With each guardian`
        }
        onPress={() => (onlyGuardian ? openConversation(onlyGuardian) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <Sheet
          overline={t`Messages`}
          title={t`Choose a guardian`}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {guardians.map((guardian) => (
              <ListRow
                key={guardian.parent_id}
                leading={<Avatar name={guardian.name} size={40} />}
                title={guardian.name}
                description={guardian.relation}
                onPress={() => openConversation(guardian)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
