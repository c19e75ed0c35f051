import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.codetrail.mobile";
// Each upload to a store needs a higher number.
const BUILD_NUMBER = 3;
const NAVY = "#061B33";
const GOLD = "#F2C94C";
const CALENDAR_PERMISSION = "Codetrail adds the meetings that you choose to your calendar.";
// App Store Connect requires a purpose string for each protected API that a linked library
// references, even if the app never calls it (ITMS-90683).
const UNUSED_PERMISSION = "Codetrail doesn’t use this access. You can refuse it.";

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

const config: ExpoConfig = {
  name: "Codetrail",
  slug: "codetrail",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/branding/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    // Otherwise a kiosk would fill only a phone-sized part of an iPad.
    supportsTablet: true,
    // The app uses only the system's encryption: TLS, the keychain and CryptoKit.
    config: { usesNonExemptEncryption: false },
    // expo-calendar omits this key with `writeOnlyAccess`, but still links the API.
    infoPlist: { NSCalendarsFullAccessUsageDescription: CALENDAR_PERMISSION },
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
        writeOnlyCalendarPermission: CALENDAR_PERMISSION,
        calendarPermission: CALENDAR_PERMISSION,
        remindersPermission: UNUSED_PERMISSION,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Codetrail uses the photos that you choose for a project or a notice.",
        cameraPermission: "Codetrail uses the camera when you photograph a student’s project.",
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/branding/notification-icon.png", color: NAVY, defaultChannel: "alerts" },
    ],
    // react-native-passkeys checks for Face ID through LocalAuthentication.
    [
      "expo-secure-store",
      { faceIDPermission: "Codetrail uses Face ID to sign you in with a passkey." },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/branding/logo.png", imageWidth: 120, backgroundColor: NAVY },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl, storeUrls },
};

export default config;
