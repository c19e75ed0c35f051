import { useAdapters } from "@/adapters/AdaptersContext";
import { showSnackbar } from "@/state/snackbarStore";

/** Returns a function that opens a URL in the in-app browser. A failure is shown in a snackbar. */
export function useOpenLink(): (url: string) => void {
  const { viewer } = useAdapters();
  return (url) => {
    viewer.openUrl(url).catch(() => showSnackbar("We couldn’t open that link on this phone."));
  };
}
