import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import type { Edition } from "./src/features/ads/edition";
import { usesLoop } from "./src/features/cues/device/loop.json";
import palette from "./src/theme/palette.json";

const FREE_APP_ID = "app.couch10k.trainer";
const PAID_APP_ID = "app.couch10k.trainer.adfree";

const AD_FREE_STORE_LINKS = {
  // A search, until Apple has given the listing its number. See docs/releasing.md.
  ios: "https://apps.apple.com/us/search?term=Couch%2010K%20Ad-Free",
  android: `https://play.google.com/store/apps/details?id=${PAID_APP_ID}`,
};

function editionNamed(name: string): Edition {
  if (name === "free") return { name, adFreeStoreLinks: AD_FREE_STORE_LINKS };
  if (name === "paid") return { name };
  throw new Error(`APP_EDITION must be "free" or "paid", not "${name}"`);
}

/** A free Apple ID cannot sign the entitlement that lets a cue through a Focus. */
function entitlementsFor(signing: string): Record<string, boolean> {
  if (signing === "store") return { "com.apple.developer.usernotifications.time-sensitive": true };
  if (signing === "personal") return {};
  throw new Error(`APP_SIGNING must be "store" or "personal", not "${signing}"`);
}

export default function appConfig(): ExpoConfig {
  const edition = editionNamed(process.env.APP_EDITION || "free");
  const appId = edition.name === "paid" ? PAID_APP_ID : FREE_APP_ID;
  return {
    name: edition.name === "paid" ? "Couch 10K Ad-Free" : "Couch 10K",
    slug: "couch-10k-trainer",
    version,
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    extra: { edition },
    ios: {
      bundleIdentifier: appId,
      entitlements: entitlementsFor(process.env.APP_SIGNING || "store"),
      infoPlist: {
        ...(usesLoop && { UIBackgroundModes: ["audio"] }),
        ITSAppUsesNonExemptEncryption: false,
        // Without this, a new phone restored from a backup would have lost the progress.
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: appId,
      allowBackup: true,
      predictiveBackGestureEnabled: false,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/monochrome-icon.png",
        backgroundColor: palette.dark.page,
      },
      permissions: [
        "android.permission.WAKE_LOCK",
        "android.permission.VIBRATE",
        // A service of the health type needs one sensor permission, and this one has no prompt.
        "android.permission.HIGH_SAMPLING_RATE_SENSORS",
      ],
      blockedPermissions: [
        "android.permission.ACCESS_NOTIFICATION_POLICY",
        "android.permission.RECORD_AUDIO",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "com.google.android.c2dm.permission.RECEIVE",
      ],
    },
    web: { output: "single", favicon: "./assets/images/favicon.png" },
    plugins: [
      "./plugins/with-exact-alarms.ts",
      "./plugins/with-gradle-memory.ts",
      // Mods run last to first, so this must stand before expo-notifications.
      "./plugins/without-push.ts",
      [
        "expo-notifications",
        {
          icon: "./assets/images/notification-icon.png",
          color: palette.fixed["run-stage"],
          sounds: ["run", "walk", "finish", "silence"].map((name) => `./assets/sounds/${name}.wav`),
        },
      ],
      // Its background playback is Android's media service, which the one below replaces.
      [
        "expo-audio",
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ["react-native-notify-kit", { android: { foregroundService: { types: ["health"] } } }],
      // Built with Xcode 27, an app without scenes stops at launch on iOS 27.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/adaptive-icon.png",
          imageWidth: 240,
          backgroundColor: palette.light.page,
          dark: { backgroundColor: palette.dark.page },
        },
      ],
    ],
  };
}
