export * from "./coming-back";
export * from "./position";
export * from "./special-days";
export type * from "./types";
export * from "./words";
export * from "./workouts";
