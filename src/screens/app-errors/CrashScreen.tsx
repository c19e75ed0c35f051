import { t } from "@lingui/core/macro";
import { StatusBar } from "expo-status-bar";
import type { FallbackProps } from "react-error-boundary";
import { PaperProvider } from "react-native-paper";

import { LanguageBoundary } from "@/components/layout/LanguageBoundary";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useSystemTheme } from "@/hooks/systemTheme";

/** Replaces the whole app, including its theme provider, after an error during rendering. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const theme = useSystemTheme();
  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      <LanguageBoundary>
        <CrashMessage onRestart={() => resetErrorBoundary()} />
      </LanguageBoundary>
    </PaperProvider>
  );
}

function CrashMessage({ onRestart }: { onRestart: () => void }) {
  return (
    <Screen title="Codetrail" leading={null}>
      <ScrollBody>
        <EmptyState
          icon="restart-alert"
          title={t`Something went wrong`}
          message={t`Restart to load your screens afresh. It won’t sign you out, and nothing you’ve saved is lost.`}
          action={<Button label={t`Restart Codetrail`} onPress={onRestart} />}
        />
      </ScrollBody>
    </Screen>
  );
}
