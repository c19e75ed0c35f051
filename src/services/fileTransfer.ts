import type { AxiosRequestConfig } from "axios";
import { z } from "zod";

// The timeout covers the whole request, and 20 MB can take minutes on a mobile network.
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** Returns the options for a function of the generated client that sends a file. */
export function createUploadOptions(onProgress?: (percent: number) => void): AxiosRequestConfig {
  return {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.floor(progress * 100)),
  };
}

/**
 * Returns the bytes of a binary response. `requestFile` passes `options` to a function of the
 * generated client, which otherwise requests a Blob, and React Native's Blob has no read method.
 */
export async function downloadFile(
  requestFile: (options: AxiosRequestConfig) => Promise<unknown>,
): Promise<Uint8Array<ArrayBuffer>> {
  const body = await requestFile({
    responseType: "arraybuffer",
    transformResponse: (data: ArrayBuffer, _headers, status) =>
      status === 200 ? new Uint8Array(data) : parseErrorBody(data),
  });
  return z.instanceof(Uint8Array).parse(body);
}

function parseErrorBody(data: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    // An error response from a proxy is not JSON.
    return null;
  }
}
