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
  readonly vibration: number[] | undefined;
}

/** A channel's sound and vibration are fixed once it is made: to change them, change its id. */
function channelOf({ alert, signal }: NotificationSound): Channel {
  const name = NAMES[signal];
  const vibration = VIBRATION_PATTERNS[signal];
  const id = `${signal}-${alert}`;
  switch (alert) {
    case "tone":
      return { id, name: `${name} cue`, sound: `${signal}.wav`, vibration };
    case "vibration":
      return { id, name: `${name} cue, vibration only`, sound: null, vibration };
    case "quiet":
      return { id: alert, name: "Cues that the app plays", sound: null, vibration: undefined };
  }
}

const CHANNELS: Channel[] = [
  channelOf({ alert: "quiet", signal: "run" }),
  ...(Object.keys(NAMES) as Signal[]).flatMap((signal) => [
    channelOf({ alert: "tone", signal }),
    channelOf({ alert: "vibration", signal }),
  ]),
];

export const prepareDelivery = (): Promise<unknown> =>
  Promise.all(
    CHANNELS.map(({ id, name, sound, vibration }) =>
      setNotificationChannelAsync(id, {
        name,
        sound,
        vibrationPattern: vibration,
        enableVibrate: vibration !== undefined,
        importance: AndroidImportance.HIGH,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      }),
    ),
  );

export function deliveryOf(fireAtMs: number | null, sound: NotificationSound): Delivery {
  const channel = channelOf(sound);
  return {
    // Content with neither a sound nor a vibration is silenced, whatever its channel says.
    content: { sound: channel.sound ?? false, vibrate: channel.vibration },
    // An interval trigger would drop the milliseconds.
    trigger:
      fireAtMs === null
        ? { channelId: channel.id }
        : { type: SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: channel.id },
  };
}
