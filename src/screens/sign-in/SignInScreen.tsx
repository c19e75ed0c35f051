import { t } from "@lingui/core/macro";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";

import { HeroArtwork } from "@/components/artwork/HeroArtwork";
import { Logo } from "@/components/artwork/Logo";
import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { FormBanner } from "@/components/forms/FormBanner";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useFormChanges } from "@/hooks/formChanges";
import { useApiForm } from "@/hooks/forms";
import type { StackScreenProps } from "@/navigation/types";
import { usePasskeySignIn } from "@/queries/passkeys";
import { requestEmailCode } from "@/queries/session";
import { radii, spacing, useColors } from "@/theme";
import { emailSchema } from "@/utils/schemas";

import { LanguageButton } from "./LanguageButton";
import { PublicPageLinks } from "./PublicPageLinks";

// Keeps the submit button visible above the keyboard.
const KEYBOARD_OFFSET = 110;

const signInSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation, route }: StackScreenProps<"SignIn">) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? "" },
    onSubmit: async ({ email }) => {
      await requestEmailCode(email);
      navigation.navigate("EmailCode", { email });
    },
  });
  const openCodeScreen = form.handleSubmit(({ email }) =>
    navigation.navigate("EmailCode", { email }),
  );

  // A change of language remounts the screen, and only its route keeps the typed address.
  useFormChanges(form, ({ email }) => navigation.setParams({ email }));

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <HeroSurface style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
        <LanguageButton />
        <View style={styles.brand}>
          <Row style={styles.wordmark}>
            <Logo size={52} />
            <Text role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
              Codetrail
            </Text>
          </Row>
          <Text color="onHeroSecondary" isCentered>
            {t`Follow every step your child takes at coding academy.`}
          </Text>
        </View>
        <HeroArtwork />
      </HeroSurface>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        <Text role="heading" variant="title">
          {t`Sign in`}
        </Text>
        <FormBanner form={form} />
        <TextField
          control={form.control}
          name="email"
          label={t`E-mail address`}
          icon="email-outline"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton form={form} label={t`E-mail me a code`} requiresConnection={false} />
        {/* A new key clears the passkey error when the user leaves the screen. */}
        <PasskeySignInButton key={String(isFocused)} />
        <Button
          label={t`I have a sign-in code`}
          variant="text"
          isCompact
          onPress={() => void openCodeScreen()}
        />
        <Text variant="caption" color="textSecondary" isCentered>
          {t`New here? Start with your e-mail. Signing in creates your account.`}
        </Text>
        <PublicPageLinks />
      </View>
    </KeyboardAwareScrollView>
  );
}

function PasskeySignInButton() {
  const { signIn, isPending, isUnreachable, errorMessage } = usePasskeySignIn();
  return (
    <>
      {errorMessage !== null && (
        <ErrorBanner message={errorMessage} isUnreachable={isUnreachable} onRetry={signIn} />
      )}
      <Button
        label={t`Use a passkey`}
        icon="fingerprint"
        variant="secondary"
        isLoading={isPending}
        onPress={signIn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, gap: 0, paddingHorizontal: 0, paddingBottom: spacing.xl, borderRadius: 0 },
  brand: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: 44,
  },
  wordmark: { gap: spacing.md },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
