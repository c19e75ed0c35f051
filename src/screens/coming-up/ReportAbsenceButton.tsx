import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useAccount } from "@/hooks/account";
import { listConsentedChildren } from "@/utils/accounts";

/** Opens the absence report, after asking for which child if there are several. */
export function ReportAbsenceButton() {
  const navigation = useNavigation();
  const children = listConsentedChildren(useAccount());
  const onlyChild = children.length === 1 ? children[0] : undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openReport(studentId: string) {
    setIsSheetOpen(false);
    navigation.navigate("AbsenceReport", { studentId });
  }

  return (
    <>
      <Button
        label={t`Report an absence`}
        icon="calendar-remove-outline"
        requiresConnection
        onPress={() => (onlyChild ? openReport(onlyChild.id) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <Sheet title={t`Who will be away?`} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {children.map((child) => (
              <ListRow
                key={child.id}
                title={child.name}
                leading={<Avatar name={child.name} />}
                onPress={() => openReport(child.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
