import { createTrainer } from "@/app/create-trainer";
import type { Trainer } from "@/src/store/trainer-context";

import { phone } from "./phone/phone";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

/** Starts the app in a new process, without its screens, and waits until it has loaded. */
export async function launch(how?: { hasActivity: boolean }): Promise<Trainer> {
  phone.startProcess(how);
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

/** Starts W1D1, which changes to a run at 5:00, a walk at 6:00 and a run at 7:30, and locks. */
export async function runLockedUntil(at: number): Promise<Trainer> {
  const trainer = await launchAndStart("w01d1");
  await phone.pass(SECOND);
  phone.lock();
  await phone.passUntil(at);
  return trainer;
}

/** Each tone after Start's own, as "300 run app": its second, its kind and who gave it. */
export const tonesHeard = (): string[] =>
  phone
    .log("tone", SECOND)
    .map(({ at, what, from }) => `${Math.floor(at / SECOND)} ${what} ${from}`);

/** Lets W1D1 run out, and expects one tone for each of its 18 boundaries. */
export async function expectEveryToneOnce(from: "app" | "notification"): Promise<void> {
  await phone.passUntil(31 * MINUTE);
  expect(phone.log("tone", MINUTE).map((tone) => tone.from)).toEqual(Array(18).fill(from));
}
