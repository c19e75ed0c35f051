import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactNode } from "react";

import { ChildScreen } from "@/components/layout/ChildScreen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { useSelectedChild } from "@/hooks/account";
import type { Child } from "@/services/generated/api.schemas";

import { EmptyState } from "./EmptyState";

interface ConsentGuardProps {
  /** The tab's title, for the screen that replaces it. */
  title: string;
  children: (child: Child) => ReactNode;
}

/** Renders a parent's tab only for a selected child with active consent. */
export function ConsentGuard({ title, children }: ConsentGuardProps) {
  const child = useSelectedChild();
  if (child?.consent_status === "active") {
    // The key discards the tab's state when another child is selected.
    return <Fragment key={child.id}>{children(child)}</Fragment>;
  }
  return (
    <ChildScreen title={title}>
      <ScrollBody>{child ? <NoConsentState child={child} /> : <NoChildState />}</ScrollBody>
    </ChildScreen>
  );
}

function NoConsentState({ child }: { child: Child }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield-lock-outline"
      title={t`${{ name: child.name }}’s data is hidden`}
      message={t`We show progress, attendance and feedback only with your consent.`}
      action={
        <Button
          label={t`Review consent`}
          onPress={() => navigation.navigate("Consent", { studentId: child.id })}
        />
      }
    />
  );
}

function NoChildState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-child-outline"
      title={t`No child linked`}
      message={t`Enter the invite code from your academy to follow your child.`}
      action={
        <Button label={t`Enter invite code`} onPress={() => navigation.navigate("InviteCode")} />
      }
    />
  );
}
