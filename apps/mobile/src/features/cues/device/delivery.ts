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
export const prepareDelivery = (): unknown => undefined;

export function deliveryOf(fireAtMs: number | null, sound: NotificationSound): Delivery {
  const { loudness, signal } = sound;
  return {
    content: {
      // Only a notification can vibrate a locked iPhone or tap a watch, and only if it has a sound.
      sound: loudness === "tone" ? `${signal}.wav` : "silence.wav",
      // Time-sensitive passes a Focus, but Siri reads it aloud on AirPods, over the app's own cue.
      interruptionLevel: loudness === "quiet" ? "active" : "timeSensitive",
    },
    // A date trigger would drop the milliseconds.
    trigger:
      fireAtMs === null
        ? null
        : {
            type: SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: (fireAtMs - Date.now()) / 1000,
          },
  };
}
