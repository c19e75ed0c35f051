import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from "axios";
import { z } from "zod";

import { ApiError } from "@/utils/apiError";
import { APP_VERSION } from "@/utils/appVersion";

const REQUEST_TIMEOUT_MS = 15_000;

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

/**
 * A `response` without the API's error body comes from a proxy or a captive portal. Its status says
 * nothing about the session or the record, so it counts as no response.
 */
export function createApiError(response: AxiosResponse | undefined): ApiError {
  const { data: errorBody } = errorBodySchema.safeParse(response?.data);
  if (response !== undefined && errorBody !== undefined) {
    return new ApiError(response.status, errorBody);
  }
  // The deployment's own proxy limits the size of a request.
  if (response?.status === 413) {
    return new ApiError(413, { code: "proxy_size_limit", message: "", fields: {} });
  }
  return new ApiError(null, { code: "unreachable", message: "", fields: {} });
}
