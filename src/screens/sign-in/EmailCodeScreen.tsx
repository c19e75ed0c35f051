import { EmailCodeForm } from "@/components/forms/EmailCodeForm";
import type { StackScreenProps } from "@/navigation/types";
import { useEmailCodeSignIn } from "@/queries/session";

export function EmailCodeScreen({ route }: StackScreenProps<"EmailCode">) {
  const { email } = route.params;
  const signIn = useEmailCodeSignIn();
  return (
    <EmailCodeForm email={email} purpose="sign_in" onSubmit={(code) => signIn({ email, code })} />
  );
}
