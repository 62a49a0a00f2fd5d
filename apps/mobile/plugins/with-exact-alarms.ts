import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

// The first is granted at install from Android 13; the second does that job on Android 12.
const PERMISSIONS = [
  { "android:name": "android.permission.USE_EXACT_ALARM" },
  { "android:name": "android.permission.SCHEDULE_EXACT_ALARM", "android:maxSdkVersion": "32" },
];

/** Without these, expo-notifications falls back to alarms that can be minutes late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const names = PERMISSIONS.map((permission) => permission["android:name"]);
    const others = manifest["uses-permission"]?.filter(
      ({ $ }) => !names.includes($["android:name"]),
    );
    manifest["uses-permission"] = [...(others ?? []), ...PERMISSIONS.map(($) => ({ $ }))];
    return mod;
  });

export default withExactAlarms;
