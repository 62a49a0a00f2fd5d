/** One thing to tell the runner, from its first sound to its last. */
export interface Turn {
  state: "waiting" | "under way" | "called off";
  readonly kind: "audible" | "silent";
  readonly perform: (turn: Turn) => Promise<unknown>;
}

/** What the turn under way is, if there is one. */
export type Activity = Turn["kind"] | "idle";

export interface Turns {
  /** It begins at once, unless others are ahead of it. */
  add(kind: Turn["kind"], perform: Turn["perform"]): void;
  /** The one under way is no longer waited for, and must see to its own stopping. */
  callOffAll(): void;
  activity(): Activity;
}

export function createTurns(onTurnEnd: () => void): Turns {
  const line: Turn[] = [];

  async function begin(turn: Turn): Promise<void> {
    turn.state = "under way";
    await turn.perform(turn);
    if (line[0] !== turn) return;
    line.shift();
    if (line[0]) void begin(line[0]);
    onTurnEnd();
  }

  return {
    add(kind, perform) {
      const turn: Turn = { state: "waiting", kind, perform };
      line.push(turn);
      if (line.length === 1) void begin(turn);
    },
    callOffAll() {
      for (const turn of line.splice(0)) turn.state = "called off";
    },
    activity: () => line[0]?.kind ?? "idle",
  };
}
