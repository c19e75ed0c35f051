import { create, get } from "react-native-passkeys";

import { passkeyAuthenticator } from "./passkeyAuthenticator";
import { MissingBiometricsError } from "./passkeyErrors";

jest.mock("react-native-passkeys", () => ({ create: jest.fn(), get: jest.fn() }));

const OPTIONS = { challenge: "Y2hhbGxlbmdl" };

describe.each([
  ["createCredential", jest.mocked(create)],
  ["getCredential", jest.mocked(get)],
])("%s", (methodName, nativeFunction) => {
  test("returns the native module's credential for the options", async () => {
    nativeFunction.mockImplementation(async ({ challenge }) => ({ id: challenge }));

    expect(await passkeyAuthenticator[methodName](OPTIONS)).toEqual({ id: "Y2hhbGxlbmdl" });
  });

  test.each([
    ["iOS", "User cancelled the passkey interaction"],
    ["Android", "UserCancelled"],
  ])("returns null after a cancellation on %s", async (_platform, message) => {
    nativeFunction.mockRejectedValue(new Error(message));

    expect(await passkeyAuthenticator[methodName](OPTIONS)).toBeNull();
  });

  test("rejects with MissingBiometricsError on an iPhone without biometrics", async () => {
    const message = "Calling the function has failed\n→ Caused by: Biometrics must be enabled";
    nativeFunction.mockRejectedValue(new Error(message));

    await expect(passkeyAuthenticator[methodName](OPTIONS)).rejects.toThrow(MissingBiometricsError);
  });

  test("rejects with any other error", async () => {
    nativeFunction.mockRejectedValue(new Error("NotConfigured"));

    await expect(passkeyAuthenticator[methodName](OPTIONS)).rejects.toThrow("NotConfigured");
  });
});
