import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
} from "react-native-notify-kit";

import palette from "@/src/theme/palette.json";

import type { KeepAliveListener, LockScreenCard } from "../domain/ports";

/** Of the card, and of its channel. */
const ID = "live-workout";
const BUTTON_TITLES = { pause: "Pause", resume: "Resume" };

export const createCardChannel = (): Promise<string> =>
  notifee.createChannel({
    id: ID,
    name: "Workout in progress",
    // With no sound, but not of low importance, which many lock screens hide.
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    badge: false,
  });

/** Starts the service, or changes its card. The system draws the countdown. */
export const displayCard = (card: LockScreenCard): Promise<string> =>
  notifee.displayNotification({
    id: ID,
    title: card.title,
    body: card.body,
    android: {
      channelId: ID,
      asForegroundService: true,
      ongoing: true,
      onlyAlertOnce: true,
      // By default a button also takes the card away.
      autoCancel: false,
      visibility: AndroidVisibility.PUBLIC,
      // The drawable that expo-notifications' config plugin makes.
      smallIcon: "notification_icon",
      color: palette.fixed[`${card.stage}-stage`],
      // Android 16 folds any other card into a group, which hides its button (GroupHelper).
      colorized: true,
      pressAction: { id: "default", launchActivity: "default" },
      actions: card.button
        ? [{ title: BUTTON_TITLES[card.button], pressAction: { id: card.button } }]
        : [],
      ...(card.endsAt !== null && {
        timestamp: card.endsAt,
        showTimestamp: true,
        showChronometer: true,
        chronometerDirection: "down",
      }),
    },
  });

/** `hidden` says nothing of the service, which runs without its card if that is not allowed. */
export type Sighting = "shown" | "hidden" | "missing";

export async function findCard(): Promise<Sighting> {
  if ((await notifee.getDisplayedNotifications()).some(({ id }) => id === ID)) return "shown";
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isRefused = authorizationStatus !== AuthorizationStatus.AUTHORIZED;
  return isRefused || (await notifee.isChannelBlocked(ID)) ? "hidden" : "missing";
}

export function listenToCard(onPress: KeepAliveListener["onCardPress"]): void {
  async function onEvent({ type, detail }: Event): Promise<void> {
    const id = detail.pressAction?.id;
    if (type === EventType.PRESS) onPress("card");
    else if (type === EventType.ACTION_PRESS && (id === "pause" || id === "resume")) onPress(id);
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
}
