import type { PushPermission } from "@/adapters/push";
import type { PushDeviceInput } from "@/services/generated/api.schemas";

interface FakePushOptions {
  permission?: PushPermission;
  /** The permission after the system's prompt. */
  promptResult?: PushPermission;
  /** The link data of the push that launches the app. */
  launchLink?: object;
}

/** A `Push` adapter, with `tapPush` and `changeToken` for the phone's events. */
export function createFakePush({
  permission = "granted",
  promptResult = "granted",
  launchLink,
}: FakePushOptions = {}) {
  const tapListeners = new Set<(link: unknown) => void>();
  const tokenListeners = new Set<(device: PushDeviceInput) => void>();
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      permission = promptResult;
    }),
    openSystemSettings: jest.fn(),
    getDevice: async (): Promise<PushDeviceInput> => ({ token: "first-token", platform: "ios" }),
    unregisterDevice: jest.fn(async () => {}),

    subscribeToTokenChanges(listener: (device: PushDeviceInput) => void) {
      tokenListeners.add(listener);
      return () => void tokenListeners.delete(listener);
    },
    subscribeToTaps(listener: (link: unknown) => void) {
      tapListeners.add(listener);
      if (launchLink) {
        listener(launchLink);
        launchLink = undefined;
      }
      return () => void tapListeners.delete(listener);
    },

    tapPush(link: object) {
      tapListeners.forEach((listener) => listener(link));
    },
    changeToken(token: string) {
      tokenListeners.forEach((listener) => listener({ token, platform: "ios" }));
    },
  };
}
