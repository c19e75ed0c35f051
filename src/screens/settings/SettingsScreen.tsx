import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SignOutButton } from "@/components/ui/SignOutButton";
import { useAccount } from "@/hooks/account";

export function SettingsScreen() {
  const account = useAccount();
  return (
    <Screen overline={account.academy?.name} title="Settings">
      <ScrollBody>
        <ListCard>
          <ListRow
            leading={<Avatar name={account.display_name || account.email} />}
            title={account.display_name || "Your account"}
            description={account.email}
          />
        </ListCard>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
