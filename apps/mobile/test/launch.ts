import { createTrainer } from "@/app/create-trainer";
import type { Trainer } from "@/src/store/trainer-context";

import { phone } from "./phone/phone";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

/** Starts the app in a new process, without its screens, and waits until it has loaded. */
export async function launch(): Promise<Trainer> {
  phone.startProcess();
  const trainer = createTrainer();
  await phone.pass(0);
  while (trainer.state.getState().loading.status === "pending") await phone.pass(100);
  return trainer;
}

export async function launchAndStart(workoutId: string): Promise<Trainer> {
  const trainer = await launch();
  void trainer.startWorkout(workoutId);
  await phone.pass(0);
  return trainer;
}
