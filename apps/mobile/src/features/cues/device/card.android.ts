import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
} from "react-native-notify-kit";

import palette from "@/src/theme/palette.json";

import type { KeepAliveListener, LockScreenCard } from "../domain/ports";

/** Of the card, and of its channel. */
const ID = "live-workout";
const BUTTON_TITLES = { pause: "Pause", resume: "Resume" };
/** The library's JS has no name for this event (NotificationEvent.java:42). */
const STOPPED_BY_SYSTEM: number = 9;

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

/** The system draws the countdown. */
export const displayCard = (
  card: LockScreenCard,
  { startsService }: { startsService: boolean },
): Promise<string> =>
  notifee.displayNotification({
    id: ID,
    title: card.title,
    body: card.body,
    android: {
      channelId: ID,
      // On an update this crashes the app if Android has demoted the service (notifee#1242).
      asForegroundService: startsService,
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

export const removeCard = (): Promise<void> => notifee.cancelDisplayedNotification(ID);

interface CardListener {
  onPress: KeepAliveListener["onCardPress"];
  /** The library brings it back with its first text (ForegroundService.java:92). */
  onSwipedAway(): void;
  onStoppedBySystem(): void;
}

export function listenToCard({ onPress, onSwipedAway, onStoppedBySystem }: CardListener): void {
  async function onEvent({ type, detail }: Event): Promise<void> {
    const id = detail.pressAction?.id;
    if (type === EventType.PRESS) onPress("card");
    if (type === EventType.ACTION_PRESS && (id === "pause" || id === "resume")) onPress(id);
    if (type === EventType.DISMISSED) onSwipedAway();
    if (type === STOPPED_BY_SYSTEM) onStoppedBySystem();
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
}
