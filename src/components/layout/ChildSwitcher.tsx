import { plural, t } from "@lingui/core/macro";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { useAccount, useSelectedChild } from "@/hooks/account";
import type { Child } from "@/services/generated/api.schemas";
import { selectChild } from "@/state/sessionStore";
import { radii, useColors } from "@/theme";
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
  const colors = useColors();
  const account = useAccount();
  const selectedChild = useSelectedChild();
  const [isOpen, setIsOpen] = useState(false);
  if (selectedChild === undefined || account.children.length < 2) {
    return <View style={style}>{children}</View>;
  }

  const hasUnreadSibling = account.children.some(
    (child) => child.id !== selectedChild.id && countUnreadMessages(account, child.id) > 0,
  );

  function handleSelect(childId: string) {
    selectChild(childId);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t`${{ name: selectedChild.name }}. Switch child`}
        accessibilityHint={hasUnreadSibling ? t`New messages about another child` : undefined}
        style={style}
        onPress={() => setIsOpen(true)}
      >
        {children}
        {indicator}
        {hasUnreadSibling && <View style={[styles.unreadDot, { backgroundColor: colors.badge }]} />}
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

const styles = StyleSheet.create({
  unreadDot: {
    position: "absolute",
    top: 0,
    left: 32,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
  },
});
