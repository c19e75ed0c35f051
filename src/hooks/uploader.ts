import type { AxiosRequestConfig } from "axios";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";

import { createUploadOptions } from "@/services/fileTransfer";

/** An upload that is running, or that has failed with `error`. */
export interface PendingUpload<File> {
  id: string;
  file: File;
  percent: number;
  error?: unknown;
}

export interface Uploader<File> {
  pendingUploads: PendingUpload<File>[];
  /** Returns the id under which the server stores `file`. A retry keeps that id. */
  startUpload: (file: File) => string;
  retryUpload: (upload: PendingUpload<File>) => void;
  retryFailedUploads: () => void;
  cancelUpload: (id: string) => void;
  /** Resolves when the server has every file, or rejects with the error of a failed upload. */
  waitForUploads: () => Promise<void>;
}

interface UploadRequests<File> {
  uploadFile: (id: string, file: File, options: AxiosRequestConfig) => Promise<unknown>;
  deleteUpload: (id: string) => Promise<unknown>;
}

interface UploadAttempt {
  controller: AbortController;
  request: Promise<unknown>;
}

/** Uploads files in the background of a form, and aborts them when the form closes. */
export function useUploader<File>({
  uploadFile,
  deleteUpload,
}: UploadRequests<File>): Uploader<File> {
  const [pendingUploads, setPendingUploads] = useState<PendingUpload<File>[]>([]);
  const [attempts] = useState(() => new Map<string, UploadAttempt>());
  useEffect(() => {
    return () => attempts.forEach(({ controller }) => controller.abort());
  }, [attempts]);

  function updateUpload(id: string, changes: Partial<PendingUpload<File>>) {
    setPendingUploads((uploads) =>
      uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: string) {
    setPendingUploads((uploads) => uploads.filter((upload) => upload.id !== id));
  }

  function sendFile(id: string, file: File) {
    const controller = new AbortController();
    const options = createUploadOptions((percent) => updateUpload(id, { percent }));
    const request = uploadFile(id, file, { ...options, signal: controller.signal });
    attempts.set(id, { controller, request });
    request.then(
      () => removeUpload(id),
      (error: unknown) => updateUpload(id, { error }),
    );
  }

  function startUpload(file: File): string {
    const id = randomUUID();
    setPendingUploads((uploads) => [...uploads, { id, file, percent: 0 }]);
    sendFile(id, file);
    return id;
  }

  function retryUpload({ id, file }: PendingUpload<File>) {
    updateUpload(id, { percent: 0, error: undefined });
    sendFile(id, file);
  }

  function retryFailedUploads() {
    pendingUploads.filter(({ error }) => error !== undefined).forEach(retryUpload);
  }

  function cancelUpload(id: string) {
    const attempt = attempts.get(id);
    if (attempt) {
      attempts.delete(id);
      attempt.controller.abort();
      removeUpload(id);
      // Frees the quota. If this request fails, the server deletes the file after 24 hours.
      deleteUpload(id).catch(() => undefined);
    }
  }

  async function waitForUploads() {
    // The iterator also visits the uploads that start during the loop.
    for (const [id, { request }] of attempts) {
      await request.catch((error: unknown) => {
        const isCancelled = !attempts.has(id);
        if (!isCancelled) {
          throw error;
        }
      });
    }
  }

  return {
    pendingUploads,
    startUpload,
    retryUpload,
    retryFailedUploads,
    cancelUpload,
    waitForUploads,
  };
}
