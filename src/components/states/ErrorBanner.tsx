import { Banner } from "@/components/ui/Banner";

export function ErrorBanner({ message, onRetry }: { message: string; onRetry?: () => void }) {
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={message}
      action={onRetry && { label: "Try again", onPress: onRetry }}
    />
  );
}
