import { httpClient } from "@/services/httpClient";

import { useOpenLink } from "./links";

/** Returns a function that opens one of the server's web pages in the in-app browser. */
export function useOpenPublicPage(): (path: "/privacy" | "/account-deletion") => void {
  const openLink = useOpenLink();
  return (path) => openLink(httpClient.getUri({ url: path }));
}
