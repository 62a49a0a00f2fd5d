import type { Bridge, Fault } from "./bridge";

export class Storage {
  readonly texts = new Map<string, string>();
  /** The keys written, in order. */
  readonly writes: string[] = [];
  /** Makes calls fail by their kind and their key. */
  faultOf: (call: "getItem" | "setItem" | "removeItem", key: string) => Fault | undefined = () =>
    undefined;

  constructor(private readonly bridge: Bridge) {}

  seed(values: Record<string, unknown>): void {
    Object.entries(values).forEach(([key, value]) => this.texts.set(key, JSON.stringify(value)));
  }

  read(key: string): unknown {
    return JSON.parse(this.texts.get(key) ?? "null");
  }

  /** Setting fails from now on, while reading and removing still work. */
  fillUp(): void {
    this.faultOf = (call) => (call === "setItem" ? "throws" : undefined);
  }

  recover(): void {
    this.faultOf = () => undefined;
  }

  private write(call: "setItem" | "removeItem", key: string, change: () => void): Promise<void> {
    const write = (): void => {
      this.writes.push(key);
      change();
    };
    return this.bridge.call(call, write, this.faultOf(call, key));
  }

  /** What stands in for AsyncStorage. */
  readonly api = {
    getItem: (key: string) =>
      this.bridge.call("getItem", () => this.texts.get(key) ?? null, this.faultOf("getItem", key)),
    setItem: (key: string, text: string) =>
      this.write("setItem", key, () => this.texts.set(key, text)),
    removeItem: (key: string) => this.write("removeItem", key, () => this.texts.delete(key)),
  };
}
