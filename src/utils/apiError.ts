import type { ErrorBody } from "@/services/generated/api.schemas";

/** A failed request. `status` is null if the API did not respond. See `getErrorMessage`. */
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

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Returns whether every other request would fail too, which makes the app offline. */
export function isUnreachableError(error: unknown): boolean {
  const isDatabaseDown = error instanceof ApiError && error.code === "database_unavailable";
  return isNetworkError(error) || isDatabaseDown;
}

/** Returns whether the API refused the request, as opposed to failing to process it. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

export function isEditConflictError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === "edit_conflict";
}
