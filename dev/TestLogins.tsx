import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useActionMutation } from "@/hooks/mutations";
import { requestEmailCode, useEmailCodeSignIn } from "@/queries/session";
import { sendRequest } from "@/services/httpClient";
import { useSessionStore } from "@/state/sessionStore";
import { spacing } from "@/theme";

import { TEST_LOGINS } from "./logins";

/** Signs in to a seeded account through the real e-mail code flow. */
export function TestLogins() {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const isSignedIn = useSessionStore((state) => state.token !== null || state.kioskToken !== null);
  const signInWithCode = useEmailCodeSignIn();
  const signIn = useActionMutation(async (email: string) => {
    await requestEmailCode(email);
    await signInWithCode({ email, code: await fetchLatestCode(email) });
  });
  if (isSignedIn) {
    return null;
  }

  return (
    <>
      <IconButton
        icon="account-key-outline"
        aria-label="Test logins"
        style={[styles.button, { top: insets.top + spacing.sm }]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet overline="Development" title="Test logins" onClose={() => setIsOpen(false)}>
          <ListCard>
            {Object.values(TEST_LOGINS).map(({ name, role, email }) => (
              <ListRow
                key={email}
                leading={<Avatar name={name} />}
                title={role}
                description={email}
                disabled={signIn.isPending}
                onPress={() => signIn.mutate(email)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

async function fetchLatestCode(email: string): Promise<string> {
  const [message] = await sendRequest<{ body: string }[]>({
    url: "/dev/emails",
    params: { to: email },
  });
  return message?.body.match(/\d{6}/)?.[0] ?? "";
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: spacing.lg },
});
