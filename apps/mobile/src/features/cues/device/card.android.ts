import {
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
} from "react-native-notify-kit";

import palette from "@/src/theme/palette.json";

import type { LockScreenCard } from "../domain/ports";

const CHANNEL_ID = "live-workout";
const BUTTON_TITLES = { pause: "Pause", resume: "Resume" };

export const cardChannel = (): AndroidChannel => ({
  id: CHANNEL_ID,
  name: "Workout in progress",
  // With no sound, but not of low importance, which many lock screens hide.
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
  badge: false,
});

/** The service's notification. The system draws its countdown, so it changes only with the interval. */
export const cardNotification = ({
  title,
  body,
  endsAt,
  button,
}: LockScreenCard): Notification => ({
  id: "live-workout",
  title,
  body,
  android: {
    channelId: CHANNEL_ID,
    asForegroundService: true,
    ongoing: true,
    onlyAlertOnce: true,
    // By default a button also takes the card away.
    autoCancel: false,
    visibility: AndroidVisibility.PUBLIC,
    // The drawable that expo-notifications' config plugin makes.
    smallIcon: "notification_icon",
    color: palette.fixed["run-stage"],
    pressAction: { id: "default", launchActivity: "default" },
    actions: button ? [{ title: BUTTON_TITLES[button], pressAction: { id: button } }] : [],
    ...(endsAt !== null && {
      timestamp: endsAt,
      showTimestamp: true,
      showChronometer: true,
      chronometerDirection: "down",
    }),
  },
});
