import type { Signal } from "@couch-10k/timer";
import {
  AndroidImportance,
  AndroidNotificationVisibility,
  SchedulableTriggerInputTypes,
  setNotificationChannelAsync,
} from "expo-notifications";

import type { NotificationSound } from "../domain/ports";
import type { Delivery } from "./delivery";
import { VIBRATION_PATTERNS } from "./vibration";

const NAMES: Record<Signal, string> = { run: "Run", walk: "Walk", finish: "Finish" };

interface Channel {
  readonly id: string;
  readonly name: string;
  readonly sound: string | null;
  readonly vibrationPattern?: number[];
}

/** A channel's sound and vibration are fixed once it is made: to change them, change its id. */
function channelOf({ loudness, signal }: NotificationSound): Channel {
  const name = NAMES[signal];
  const vibrationPattern = VIBRATION_PATTERNS[signal];
  const id = `${signal}-${loudness}`;
  switch (loudness) {
    case "tone":
      return { id, name: `${name} cue`, sound: `${signal}.wav`, vibrationPattern };
    case "vibration":
      return { id, name: `${name} cue, vibration only`, sound: null, vibrationPattern };
    case "quiet":
      return { id: loudness, name: "Cues that the app plays", sound: null };
  }
}

const CHANNELS: Channel[] = [
  channelOf({ loudness: "quiet", signal: "run" }),
  ...(Object.keys(NAMES) as Signal[]).flatMap((signal) => [
    channelOf({ loudness: "tone", signal }),
    channelOf({ loudness: "vibration", signal }),
  ]),
];

export const prepareDelivery = (): Promise<unknown> =>
  Promise.all(
    CHANNELS.map(({ id, ...channel }) =>
      setNotificationChannelAsync(id, {
        ...channel,
        enableVibrate: channel.vibrationPattern !== undefined,
        importance: AndroidImportance.HIGH,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      }),
    ),
  );

export function deliveryOf(fireAtMs: number | null, sound: NotificationSound): Delivery {
  const channel = channelOf(sound);
  return {
    // Content with neither a sound nor a vibration is silenced, whatever its channel says.
    content: { sound: channel.sound ?? false, vibrate: channel.vibrationPattern },
    // An interval trigger would drop the milliseconds.
    trigger:
      fireAtMs === null
        ? { channelId: channel.id }
        : { type: SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: channel.id },
  };
}
