import { t } from "@lingui/core/macro";

import { useAdapters } from "@/adapters/AdaptersContext";
import { httpClient } from "@/services/httpClient";
import { getLanguage } from "@/state/languageStore";
import { showSnackbar } from "@/state/snackbarStore";

/** Returns a function that opens a URL in the in-app browser. A failure is shown in a snackbar. */
export function useOpenLink(): (url: string) => void {
  const { viewer } = useAdapters();
  return (url) => {
    viewer.openUrl(url).catch(() => showSnackbar(t`We couldn’t open that link on this phone.`));
  };
}

/** Returns a function that opens one of the server's web pages in the in-app browser. */
export function useOpenPublicPage(): (path: "/privacy" | "/account-deletion") => void {
  const openLink = useOpenLink();
  return (path) => openLink(httpClient.getUri({ url: path, params: { lang: getLanguage() } }));
}
