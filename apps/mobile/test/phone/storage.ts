import type { System } from "./system";

export class Storage {
  readonly texts = new Map<string, string>();
  /** The keys written, in order. */
  readonly writes: string[] = [];
  unreadableKey: string | null = null;
  /** How many more writes succeed. */
  writesLeft = Infinity;

  constructor(private readonly system: System) {}

  seed(values: Record<string, unknown>): void {
    Object.entries(values).forEach(([key, value]) => this.texts.set(key, JSON.stringify(value)));
  }

  read(key: string): unknown {
    return JSON.parse(this.texts.get(key) ?? "null");
  }

  private write(key: string, change: () => void): Promise<void> {
    return this.system.call(() => {
      if (this.writesLeft <= 0) throw new Error("database or disk is full");
      this.writesLeft -= 1;
      this.writes.push(key);
      change();
    });
  }

  /** What stands in for AsyncStorage. */
  readonly api = {
    getItem: (key: string) =>
      this.system.call(() => {
        if (key === this.unreadableKey) throw new Error("disk I/O error");
        return this.texts.get(key) ?? null;
      }),
    setItem: (key: string, text: string) => this.write(key, () => this.texts.set(key, text)),
    removeItem: (key: string) => this.write(key, () => this.texts.delete(key)),
  };
}
