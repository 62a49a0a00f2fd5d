import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const APP = path.dirname(require.resolve("../package.json"));

function resolveConfig(edition) {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, APP_EDITION: edition, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return JSON.parse(execFileSync(process.execPath, command, { cwd: APP, env, stdio: "pipe" }));
}

const config = resolveConfig("free");
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest["uses-permission"].map(({ $ }) => $);
const namesOf = (list) => list.map((entry) => entry["android:name"].split(".").at(-1)).sort();

test("Android has what the cues need, and no microphone, storage, overlay or push", () => {
  const isRemoved = (permission) => permission["tools:node"] === "remove";
  expect(namesOf(permissions.filter((permission) => !isRemoved(permission)))).toEqual([
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
  expect(namesOf(permissions.filter(isRemoved))).toEqual([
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

test("Android declares the playback service and is backed up", () => {
  const [application] = manifest.application;
  expect(application.service.map(({ $ }) => $["android:foregroundServiceType"])).toEqual([
    "mediaPlayback",
  ]);
  expect(application.$["android:allowBackup"]).toBe("true");
});

test("iOS has background audio, time-sensitive cues and backups, and no push or microphone", () => {
  expect(ios.entitlements).toEqual({
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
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
  const paid = resolveConfig("paid");
  expect(paid.ios.bundleIdentifier).not.toBe(config.ios.bundleIdentifier);
  expect(paid.android.package).not.toBe(config.android.package);
  expect(config.extra.edition.adFreeStoreLinks.android).toContain(paid.android.package);
  expect(() => resolveConfig("piad")).toThrow('APP_EDITION must be "free" or "paid"');
});
