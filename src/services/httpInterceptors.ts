import { AxiosError, type AxiosResponse, isAxiosError, isCancel } from "axios";

import {
  markServerReachable,
  markServerUnreachable,
  setAppOutdated,
} from "@/state/connectionStore";
import { getLanguage } from "@/state/languageStore";
import { useSessionStore } from "@/state/sessionStore";
import { showSnackbar } from "@/state/snackbarStore";
import { isUnreachableError } from "@/utils/apiError";

import { createApiError, httpClient } from "./httpClient";
import { endSession, type SessionAdapters } from "./session";

/** Sets the base URL and connects the HTTP client to the session and connection stores. */
export function configureHttpClient(apiUrl: string, adapters: SessionAdapters): void {
  httpClient.defaults.baseURL = apiUrl;
  httpClient.interceptors.request.clear();
  httpClient.interceptors.response.clear();

  httpClient.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    config.headers["Accept-Language"] = getLanguage();
    return config;
  });
  httpClient.interceptors.response.use(requireApiBody);
  httpClient.interceptors.response.use(
    (response) => {
      markServerReachable();
      return response;
    },
    async (error: unknown) => {
      await handleRequestError(error, adapters);
      throw error;
    },
  );
}

/** Rejects a 2xx `response` that the API cannot have sent, such as a proxy's HTML page. */
function requireApiBody(response: AxiosResponse): AxiosResponse {
  const { status, headers, data, config, request } = response;
  // Axios leaves a body that is not valid JSON as a string. A download is an array of bytes.
  const isJsonOrFile =
    typeof data === "object" && !String(headers["content-type"]).startsWith("text/");
  if (status !== 204 && !isJsonOrFile) {
    throw new AxiosError(
      `The body of a response with status ${status} is neither JSON nor a file.`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      request,
      response,
    );
  }
  return response;
}

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token === null ? undefined : `Bearer ${token}`;
}

async function handleRequestError(error: unknown, adapters: SessionAdapters): Promise<void> {
  if (isCancel(error) || !isAxiosError(error)) {
    return;
  }
  const apiError = createApiError(error.response);
  if (isUnreachableError(apiError)) {
    markServerUnreachable();
    return;
  }
  markServerReachable();

  if (apiError.code === "app_outdated") {
    setAppOutdated(true);
    return;
  }

  // A late 401 for a previous session must not end the current one.
  const sentHeader = error.config?.headers.Authorization;
  if (apiError.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
    await endSession(adapters);
    showSnackbar(apiError.message);
  }
}
