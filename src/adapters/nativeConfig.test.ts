import { execFileSync } from "node:child_process";

import languageNames from "@/i18n/languageNames.json";

/** Evaluates app.config.ts with its plugins, as `expo prebuild` does. */
function introspectConfig(environment: Record<string, string>) {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, command, {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    encoding: "utf8",
    stdio: "pipe",
  });
  return JSON.parse(output);
}

const config = introspectConfig({
  API_URL: "https://api.academy.example",
  GOOGLE_SERVICES_FILE: "./google-services.json",
});
const { manifest } = config._internal.modResults.android.manifest;

function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
  return manifest["uses-permission"]
    .filter((element) => (element.$["tools:node"] === "remove") === isRemoved)
    .map((element) => element.$["android:name"].replace("android.permission.", ""))
    .sort();
}

function listPurposeKeys(strings: object): string[] {
  return Object.keys(strings)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();
}

function getAndroidMetadata(name: string) {
  const elements = manifest.application[0]["meta-data"];
  return elements.find((element) => element.$["android:name"] === name).$;
}

test("an API_URL without TLS is refused", () => {
  expect(() => introspectConfig({ API_URL: "http://api.academy.example" })).toThrow(
    'API_URL must start with "https://"',
  );
});

test("iOS has a purpose string for each protected API that a library links", () => {
  expect(listPurposeKeys(config.ios.infoPlist)).toEqual([
    "NSCalendarsFullAccessUsageDescription",
    "NSCalendarsUsageDescription",
    "NSCalendarsWriteOnlyAccessUsageDescription",
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    "NSPhotoLibraryUsageDescription",
    "NSRemindersFullAccessUsageDescription",
    "NSRemindersUsageDescription",
  ]);
});

test.each(Object.keys(languageNames))("language %s has every iOS purpose string", (language) => {
  expect(listPurposeKeys(config.locales[language].ios)).toEqual(
    listPurposeKeys(config.ios.infoPlist),
  );
});

test("iOS offers each language in the app's system settings", () => {
  expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(Object.keys(languageNames));
});

test("Android offers a language choice in the app's system settings", () => {
  expect(manifest.application[0].$["android:localeConfig"]).toBe("@xml/locales_config");
});

test("iOS uses the scene life cycle", () => {
  const { UISceneConfigurations } = config.ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
  ]);
});

test("iOS declares that its encryption is exempt from export documentation", () => {
  expect(config.ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test("iOS associates passkeys with the host of API_URL", () => {
  expect(config.ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
    "webcredentials:api.academy.example",
  ]);
});

test("an iPad can show the kiosk in landscape", () => {
  expect(config.ios.infoPlist["UISupportedInterfaceOrientations~ipad"]).toContain(
    "UIInterfaceOrientationLandscapeLeft",
  );
});

test("iOS has the push entitlement", () => {
  expect(config.ios.entitlements).toHaveProperty("aps-environment");
});

test("the Android manifest requests only permissions that the app uses", () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    "CAMERA",
    "INTERNET",
    "READ_CALENDAR",
    "VIBRATE",
    "WRITE_CALENDAR",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the Android manifest removes the unused permissions of libraries", () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual([
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
  ]);
});

test("Android shows a push on the channel that the push adapter creates", () => {
  const metadata = getAndroidMetadata(
    "com.google.firebase.messaging.default_notification_channel_id",
  );

  expect(metadata["android:value"]).toBe("alerts");
});

test("Android shows a push with the notification icon", () => {
  const metadata = getAndroidMetadata("com.google.firebase.messaging.default_notification_icon");

  expect(metadata["android:resource"]).toBe("@drawable/notification_icon");
});

test("Android is built with GOOGLE_SERVICES_FILE", () => {
  expect(config.android.googleServicesFile).toBe("./google-services.json");
});

test("Android excludes the app from backups", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});
