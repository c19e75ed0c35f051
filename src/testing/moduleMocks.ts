// Each export is a getter that calls Jest's slow `require`, so its value is cached.
jest.mock("react-native", () => {
  const values = {};
  return new Proxy(jest.requireActual("react-native"), {
    get: (reactNative, name) => (values[name] ??= reactNative[name]),
  });
});

// Each of these packages has native code and ships its own mock.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// FlashList renders no item without native layout measurements.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));

jest.mock("expo-crypto", () => {
  // The Web Crypto implementation has the interface of the native module, and runs on Node.
  const webModule = jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web").default;
  return {
    AESEncryptionKey: webModule.EncryptionKey,
    AESSealedData: webModule.SealedData,
    aesEncryptAsync: webModule.encryptAsync,
    aesDecryptAsync: webModule.decryptAsync,
    randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
  };
});

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
