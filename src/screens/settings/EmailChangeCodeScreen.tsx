import { t } from "@lingui/core/macro";

import { EmailCodeForm } from "@/components/forms/EmailCodeForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { changeEmail } from "@/queries/account";
import { showSnackbar } from "@/state/snackbarStore";

export function EmailChangeCodeScreen({ route }: StackScreenProps<"EmailChangeCode">) {
  const { email } = route.params;
  const { closeScreen } = useScreenExit();

  async function submitCode(code: string) {
    await changeEmail({ email, code });
    closeScreen();
    showSnackbar(t`E-mail address changed`);
  }

  return <EmailCodeForm email={email} purpose="email_change" onSubmit={submitCode} />;
}
