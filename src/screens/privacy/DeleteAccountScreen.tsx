import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useAccount, useIsAdmin } from "@/hooks/account";
import { useDeleteAccount } from "@/queries/privacy";
import { useStaffDirectoryQuery } from "@/queries/staff";

import { Consequences } from "./Consequences";
import { DeletionForm } from "./DeletionForm";

export function DeleteAccountScreen() {
  return useIsAdmin() ? <AdminAccountDeletion /> : <AccountDeletionForm />;
}

function AccountDeletionForm() {
  const account = useAccount();
  const deleteAccount = useDeleteAccount();
  return (
    <DeletionForm
      overline={t`Settings`}
      title={t`Delete account`}
      submitLabel={t`Delete my account`}
      onConfirm={deleteAccount}
    >
      {account.academy ? (
        <Consequences
          deletedData={t`The account ${{ email: account.email }}, with its passkeys and meetings. Parents who booked one are told.`}
          keptData={t`The grades, feedback, messages and notices you wrote, without an author.`}
        />
      ) : (
        <Consequences
          deletedData={t`The account ${{ email: account.email }}, with its passkeys.`}
          keptData={t`Nothing.`}
        />
      )}
    </DeletionForm>
  );
}

function AdminAccountDeletion() {
  const account = useAccount();
  const query = useStaffDirectoryQuery();
  const hasOtherAdmin = query.lastData?.members.some(
    (member) => member.role === "admin" && member.is_active && member.id !== account.id,
  );
  if (hasOtherAdmin) {
    return <AccountDeletionForm />;
  }
  return (
    <Screen overline={t`Settings`} title={t`Delete account`}>
      <QueryBody query={query} errorTitle={t`We couldn’t load your academy’s admins`}>
        {() => <LastAdminState />}
      </QueryBody>
    </Screen>
  );
}

function LastAdminState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shield-account-outline"
      title={t`You are the only admin`}
      message={t`Appoint another admin before you delete your account, or delete the whole academy with it.`}
      action={
        <>
          <Button label={t`Appoint an admin`} onPress={() => navigation.navigate("Staff")} />
          <Button
            label={t`Delete the academy`}
            variant="danger"
            requiresConnection
            onPress={() => navigation.navigate("DeleteAcademy")}
          />
        </>
      }
    />
  );
}
