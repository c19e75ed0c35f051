import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from "axios";
import { z } from "zod";

import { ApiError, UNEXPECTED_ERROR_MESSAGE } from "@/utils/apiError";

import { APP_VERSION } from "./appVersion";

const REQUEST_TIMEOUT_MS = 15_000;
const UNREACHABLE_MESSAGE = "We can’t reach Codetrail. Check your connection and try again.";

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()),
});

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { "App-Version": APP_VERSION },
});

/** Sends every request of the generated client, and rejects with an `ApiError`. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  try {
    const headers = { ...config.headers, ...options?.headers };
    const response = await httpClient.request<Body>({ ...config, ...options, headers });
    return response.data;
  } catch (error) {
    throw isAxiosError(error) ? createApiError(error.response) : error;
  }
}

export function createApiError(response: AxiosResponse | undefined): ApiError {
  if (response === undefined) {
    return new ApiError(null, { code: "unreachable", message: UNREACHABLE_MESSAGE, fields: {} });
  }
  // An error response from a proxy does not have the API's error body.
  const fallbackBody = { code: "unexpected", message: UNEXPECTED_ERROR_MESSAGE, fields: {} };
  return new ApiError(response.status, errorBodySchema.catch(fallbackBody).parse(response.data));
}
