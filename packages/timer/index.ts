export * from "./cue";
export * from "./cue-timeline";
export * from "./intervals";
export * from "./session";
