import {
  type NotificationContentInput,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from "expo-notifications";

import type { NotificationSound } from "../domain/ports";

export interface Delivery {
  readonly content: NotificationContentInput;
  readonly trigger: NotificationTriggerInput;
}

/** iOS has no channels to make. */
export const prepareDelivery = (): Promise<unknown> => Promise.resolve();

export function deliveryOf(fireAtMs: number, { alert, signal }: NotificationSound): Delivery {
  // iOS vibrates only for a notification with a sound, hence the silent file.
  const sound = { tone: `${signal}.wav`, vibration: "silence.wav", quiet: false }[alert];
  return {
    content: { sound, interruptionLevel: "timeSensitive" },
    // A date trigger would drop the milliseconds.
    trigger: {
      type: SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: (fireAtMs - Date.now()) / 1000,
    },
  };
}
