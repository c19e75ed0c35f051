import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import languageNames from "./src/i18n/languageNames.json";
import permissionPrompts from "./src/i18n/permissionPrompts.json";

const APPLICATION_ID = "app.codetrail.mobile";
// Each upload to a store needs a higher number.
const BUILD_NUMBER = 4;
const NAVY = "#061B33";
const GOLD = "#F2C94C";
const DEFAULT_PROMPTS = permissionPrompts.en;

// The default is a reserved domain, so the app bundles without configuration but reaches no host.
const apiUrl = process.env.API_URL ?? "https://api.codetrail.example";
if (!apiUrl.startsWith("https://")) {
  throw new Error(`API_URL must start with "https://", received "${apiUrl}".`);
}

// Apple assigns the address of a listing when the app is created in App Store Connect.
const storeUrls = {
  ios: process.env.APP_STORE_URL ?? "https://apps.apple.com",
  android: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
};

// App Store Connect requires a purpose string for each protected API that a linked library
// references, even if the app never calls it (ITMS-90683).
function buildPurposeStrings(prompts: typeof DEFAULT_PROMPTS): Record<string, string> {
  return {
    NSCalendarsFullAccessUsageDescription: prompts.calendar,
    NSCalendarsUsageDescription: prompts.calendar,
    NSCalendarsWriteOnlyAccessUsageDescription: prompts.calendar,
    NSCameraUsageDescription: prompts.camera,
    NSFaceIDUsageDescription: prompts.faceId,
    NSPhotoLibraryUsageDescription: prompts.photos,
    NSRemindersFullAccessUsageDescription: prompts.unused,
    NSRemindersUsageDescription: prompts.unused,
  };
}

const config: ExpoConfig = {
  name: "Codetrail",
  slug: "codetrail",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/branding/icon.png",
  // On Android, the system supplies the text of permission prompts.
  locales: Object.fromEntries(
    Object.entries(permissionPrompts).map(([language, prompts]) => [
      language,
      { ios: buildPurposeStrings(prompts) },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    // Otherwise a kiosk would fill only a phone-sized part of an iPad.
    supportsTablet: true,
    // The app uses only the system's encryption: TLS, the keychain and CryptoKit.
    config: { usesNonExemptEncryption: false },
    // expo-calendar omits this key with `writeOnlyAccess`, but still links the API.
    infoPlist: { NSCalendarsFullAccessUsageDescription: DEFAULT_PROMPTS.calendar },
    // The host must equal the server's PASSKEY_DOMAIN.
    associatedDomains: [`webcredentials:${new URL(apiUrl).hostname}`],
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    // Before Android 10, expo-image-picker opens the camera only with both permissions.
    permissions: ["android.permission.CAMERA", "android.permission.WRITE_EXTERNAL_STORAGE"],
    // Expo's template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    // Android issues a push token only to an app that is built with this file.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/branding/adaptive-icon.png",
      monochromeImage: "./assets/branding/adaptive-icon.png",
      backgroundColor: GOLD,
    },
  },
  plugins: [
    "@react-native-community/datetimepicker",
    // Built with Xcode 27, an app without the scene life cycle fails at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-calendar",
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: DEFAULT_PROMPTS.calendar,
        calendarPermission: DEFAULT_PROMPTS.calendar,
        remindersPermission: DEFAULT_PROMPTS.unused,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: DEFAULT_PROMPTS.photos,
        cameraPermission: DEFAULT_PROMPTS.camera,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(languageNames) }],
    [
      "expo-notifications",
      { icon: "./assets/branding/notification-icon.png", color: NAVY, defaultChannel: "alerts" },
    ],
    // react-native-passkeys checks for Face ID through LocalAuthentication.
    ["expo-secure-store", { faceIDPermission: DEFAULT_PROMPTS.faceId }],
    [
      "expo-splash-screen",
      { image: "./assets/branding/logo.png", imageWidth: 120, backgroundColor: NAVY },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl, storeUrls },
};

export default config;
