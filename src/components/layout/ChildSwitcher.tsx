import { plural, t } from "@lingui/core/macro";
import { type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { useAccount, useSelectedChild } from "@/hooks/account";
import type { Child } from "@/services/generated/api.schemas";
import { selectChild } from "@/state/sessionStore";
import { countUnreadMessages } from "@/utils/accounts";
import { formatAge } from "@/utils/ages";
import { joinDetails } from "@/utils/text";

interface ChildSwitcherProps {
  /** The selected child's avatar or name. */
  children: ReactNode;
  /** Rendered after `children` if there is another child to switch to. */
  indicator: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ChildSwitcher({ children, indicator, style }: ChildSwitcherProps) {
  const account = useAccount();
  const selectedChild = useSelectedChild();
  const [isOpen, setIsOpen] = useState(false);
  if (selectedChild === undefined || account.children.length < 2) {
    return <View style={style}>{children}</View>;
  }

  function handleSelect(childId: string) {
    selectChild(childId);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t`${{ name: selectedChild.name }}. Switch child`}
        style={style}
        onPress={() => setIsOpen(true)}
      >
        {children}
        {indicator}
      </Touchable>
      {isOpen && (
        <Sheet title={t`Switch child`} onClose={() => setIsOpen(false)}>
          <ListCard>
            {account.children.map((child) => (
              <OptionRow
                key={child.id}
                role="radio"
                label={child.name}
                description={describeChild(child, countUnreadMessages(account, child.id))}
                isSelected={child.id === selectedChild.id}
                trailing={<Avatar name={child.name} />}
                onPress={() => handleSelect(child.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

function describeChild(child: Child, unreadCount: number): string {
  if (child.consent_status !== "active") {
    return t`Consent needed`;
  }
  return joinDetails(
    formatAge(child.age),
    unreadCount > 0 && plural(unreadCount, { one: "# new message", other: "# new messages" }),
  );
}
