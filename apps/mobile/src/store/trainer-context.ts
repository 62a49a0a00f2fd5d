import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { TrainerState } from "./state";
import type { Actions, TrainerStore } from "./trainer-store";

/** All that the screens can reach. It is made outside React and outlives it. */
export interface Trainer extends TrainerStore {
  load(): Promise<void>;
  /** Asks for notification permission first, so that the prompt costs no warm-up. */
  startWorkout(workoutId: string): Promise<void>;
}

export const TrainerContext = createContext<Trainer | null>(null);

export function useTrainer(): Trainer {
  const trainer = useContext(TrainerContext);
  if (!trainer) throw new Error("useTrainer needs a TrainerContext above it");
  return trainer;
}

export const useActions = (): Actions => useTrainer().actions;

export const useTrainerState = <T>(select: (state: TrainerState) => T): T =>
  useStore(useTrainer().state, select);
