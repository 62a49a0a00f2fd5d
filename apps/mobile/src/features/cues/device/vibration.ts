import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform, Vibration } from "react-native";

import type { Edge } from "@/src/lib/edge";
import { isInForeground } from "@/src/lib/foreground";

import type { CueOutputs, VibrationKind } from "../domain/ports";

/**
 * Rests and buzzes in turn, in ms: a flurry to run, two long ones to walk, both to finish.
 * On Silent, Android drops a pattern of three segments or fewer.
 */
export const VIBRATION_PATTERNS: Record<VibrationKind, number[]> = {
  run: [0, 150, 80, 150, 80, 150, 80, 150],
  walk: [0, 600, 300, 600],
  finish: [0, 150, 80, 150, 80, 1000],
  pause: [0, 60, 60, 60],
};

/** When each haptic comes, in ms, for a phone in the hand. */
const PULSES: Record<VibrationKind, readonly number[]> = {
  run: [0, 120, 240, 360, 480],
  walk: [0, 500],
  finish: [0, 120, 240, 700, 1200],
  pause: [0],
};

export function createVibrator({ clock, attempt }: Edge): CueOutputs["vibrate"] {
  async function pulse(kind: VibrationKind): Promise<boolean> {
    const pulses = PULSES[kind].map(async (ms) => {
      if (ms > 0) await clock.wait(ms);
      return (await attempt("give a haptic", () => impactAsync(ImpactFeedbackStyle.Heavy))).worked;
    });
    return (await Promise.all(pulses)).includes(true);
  }

  async function buzz(kind: VibrationKind): Promise<boolean> {
    const pattern = VIBRATION_PATTERNS[kind];
    Vibration.vibrate(pattern);
    // Android cuts it short if the service ends first.
    await clock.wait(pattern.reduce((sum, ms) => sum + ms));
    return true;
  }

  // Haptics are too faint for a pocket, and iOS lets no app vibrate from the background.
  return async (kind) => (isInForeground() ? pulse(kind) : Platform.OS === "android" && buzz(kind));
}
