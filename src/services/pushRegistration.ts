import type { Push } from "@/adapters/push";

import { registerPushDevice, unregisterPushDevice } from "./generated/api";
import type { PushDeviceInput } from "./generated/api.schemas";

const RETRY_DELAY_MS = 30_000;

/**
 * Keeps the server's device of this session equal to the phone's token. If `isEnabled` is false it
 * removes the device, so that late and absent alerts go by e-mail. Returns a cleanup function.
 */
export function startPushRegistration(
  push: Push,
  { isEnabled }: { isEnabled: boolean },
): () => void {
  let isStopped = false;
  let sentToken: string | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function registerDevice(changedDevice?: PushDeviceInput) {
    const device = changedDevice ?? (await push.getDevice());
    // `getDevice` also triggers the token change listener, so a token that was sent is skipped.
    if (!isStopped && device.token !== sentToken) {
      sentToken = device.token;
      await registerPushDevice(device);
    }
  }

  async function updateServer(changedDevice?: PushDeviceInput) {
    try {
      await (isEnabled ? registerDevice(changedDevice) : unregisterPushDevice());
    } catch {
      sentToken = undefined;
      scheduleRetry();
    }
  }

  function scheduleRetry() {
    clearTimeout(retryTimeout);
    if (!isStopped) {
      retryTimeout = setTimeout(() => updateServer(), RETRY_DELAY_MS);
    }
  }

  const unsubscribe = push.subscribeToTokenChanges(updateServer);
  void updateServer();
  return () => {
    isStopped = true;
    clearTimeout(retryTimeout);
    unsubscribe();
  };
}
