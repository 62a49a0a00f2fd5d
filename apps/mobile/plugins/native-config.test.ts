import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { scripts } from "../package.json";

const APP = path.dirname(require.resolve("../package.json"));

function runJson(cli, args, variables = {}) {
  const env = { ...process.env, ...variables, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = [require.resolve(cli), ...args, "--json"];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: APP, env, stdio: "pipe" }));
}

const resolveConfig = (variables) =>
  runJson("expo/bin/cli", ["config", "--type", "introspect"], {
    APP_EDITION: "",
    APP_SIGNING: "",
    ...variables,
  });

const config = resolveConfig({});
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest["uses-permission"].map(({ $ }) => $);
const namesOf = (list) => list.map((entry) => entry["android:name"].split(".").at(-1)).sort();

test("Android has what the cues need, and no microphone, storage, overlay or push", () => {
  const isRemoved = (permission) => permission["tools:node"] === "remove";
  expect(namesOf(permissions.filter((permission) => !isRemoved(permission)))).toEqual([
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_HEALTH",
    "HIGH_SAMPLING_RATE_SENSORS",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
  expect(namesOf(permissions.filter(isRemoved))).toEqual([
    "ACCESS_NOTIFICATION_POLICY",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(permissions).toContainEqual({
    "android:name": "android.permission.SCHEDULE_EXACT_ALARM",
    "android:maxSdkVersion": "32",
  });
});

test("Android declares one service, of the health type, and is backed up", () => {
  const [application] = manifest.application;
  expect(application.service.map(({ $ }) => $)).toEqual([
    {
      "android:name": "app.notifee.core.ForegroundService",
      "android:exported": "false",
      "android:foregroundServiceType": "health",
    },
  ]);
  expect(application.$["android:allowBackup"]).toBe("true");
});

test("Gradle has 1 GB of Metaspace", () => {
  const jvmArgs = android.gradleProperties.filter(({ key }) => key === "org.gradle.jvmargs");
  expect(jvmArgs).toMatchObject([{ value: "-Xmx2048m -XX:MaxMetaspaceSize=1024m" }]);
});

test("iOS has background audio, time-sensitive cues and backups, and no push or microphone", () => {
  expect(ios.entitlements).toEqual({
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
});

test.each([
  ["android", ["react-native-background-timer", "react-native-notify-kit"]],
  ["ios", ["react-native-background-timer"]],
])("the keep-alive libraries that are linked on %s are %j", (platform, expected) => {
  const args = ["react-native-config", "--platform", platform];
  const linked = Object.keys(runJson("expo/bin/autolinking", args).dependencies);
  expect(linked).toContain("react-native-screens");
  expect(linked.filter((name) => /background-timer|notify-kit/.test(name)).sort()).toEqual(
    expected,
  );
});

test("`npm run ios` signs without the entitlement, and a mistyped signing is refused", () => {
  const [, APP_SIGNING] = /APP_SIGNING=(\w+)/.exec(scripts.ios);
  const personal = resolveConfig({ APP_SIGNING })._internal.modResults.ios;
  expect(personal.entitlements).toEqual({});
  expect(() => resolveConfig({ APP_SIGNING: "mine" })).toThrow("APP_SIGNING must be");

  for (const { infoPlist } of [ios, personal]) {
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain("SceneDelegate");
  }
});

test("every sound that a notification names is bundled", () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === "expo-notifications");
  const bundled = sounds.filter((file) => existsSync(path.join(APP, file)));
  expect(bundled.map((file) => path.basename(file, ".wav"))).toEqual([
    "run",
    "walk",
    "finish",
    "silence",
  ]);
});

test("the paid edition has its own app id, and a mistyped edition is refused", () => {
  const paid = resolveConfig({ APP_EDITION: "paid" });
  expect(paid.ios.bundleIdentifier).not.toBe(config.ios.bundleIdentifier);
  expect(paid.android.package).not.toBe(config.android.package);
  expect(config.extra.edition.adFreeStoreLinks.android).toContain(paid.android.package);
  expect(() => resolveConfig({ APP_EDITION: "piad" })).toThrow(
    'APP_EDITION must be "free" or "paid"',
  );
});
