export * from "./position";
export type * from "./types";
export * from "./words";
export * from "./workouts";
