import type { ErrorBody } from "@/services/generated/api.schemas";

const GATEWAY_STATUSES = [502, 503, 504];

export const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Please try again.";

/** A failed request. `status` is null if no response arrived. `message` is user-facing. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fields: ErrorBody["fields"];

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
  }
}

export function hasErrorStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof ApiError && statuses.some((status) => status === error.status);
}

export function isUnreachableError(error: unknown): boolean {
  const hasNoResponse = error instanceof ApiError && error.status === null;
  return hasNoResponse || hasErrorStatus(error, GATEWAY_STATUSES);
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return UNEXPECTED_ERROR_MESSAGE;
  }
  return Object.values(error.fields)[0] ?? error.message;
}
