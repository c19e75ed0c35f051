import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { SectionsSkeleton } from "@/components/states/Skeleton";
import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { Text } from "@/components/ui/Text";
import { useAcademy, useAccount } from "@/hooks/account";
import { useOwnDeletionRequestsQuery } from "@/queries/privacy";
import type { Child, DeletionRequest } from "@/services/generated/api.schemas";

import { OwnRequestCard } from "./OwnRequestCard";

export function DataDeletionScreen() {
  const { children } = useAccount();
  const academy = useAcademy();
  const query = useOwnDeletionRequestsQuery();
  return (
    <Screen overline={academy.name} title={t`Data deletion`}>
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load your requests`}
        skeleton={<SectionsSkeleton />}
      >
        {(requests) => (
          <>
            <SectionHeading title={t`What should be deleted?`} />
            <ListCard>
              {children.map((child) => (
                <SubjectRow key={child.id} child={child} requests={requests} />
              ))}
              <SubjectRow child={null} requests={requests} />
            </ListCard>
            <Text variant="caption" color="textSecondary" isCentered>
              {t`The academy answers within 30 days, and you get the outcome by e-mail.`}
            </Text>
            {requests.length > 0 && <SectionHeading title={t`Your requests`} />}
            <ShiftGuard>
              {requests.map((request) => (
                <OwnRequestCard key={request.id} request={request} />
              ))}
            </ShiftGuard>
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

/** `child` is null for the parent's own account. */
function SubjectRow({ child, requests }: { child: Child | null; requests: DeletionRequest[] }) {
  const navigation = useNavigation();
  const { email } = useAccount();
  const studentId = child?.id ?? null;
  const rowProps = child
    ? {
        leading: <Avatar name={child.name} size={40} />,
        title: child.name,
        description: t`Every record`,
      }
    : { leading: <IconTile icon="account-outline" />, title: t`Your account`, description: email };

  if (
    requests.some((request) => request.status === "pending" && request.student_id === studentId)
  ) {
    return (
      <ListRow
        {...rowProps}
        badge={<Pill label={t({ message: "Requested", context: "deletion" })} tone="warning" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      requiresConnection
      onPress={() => navigation.navigate("NewDeletionRequest", { child })}
    />
  );
}
