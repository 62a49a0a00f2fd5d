import type { Bridge, Fault } from "./bridge";
import { INSTALLED } from "./installed-sources";
import { IS_ANDROID, type System } from "./system";

type Call = "getItem" | "setItem" | "removeItem";

/** iOS keeps a long text in a file of its own, and the rest in one manifest (RNCAsyncStorage.mm:21). */
const hasOwnFile = (text: string | null): text is string => text !== null && text.length > 1024;

/**
 * AsyncStorage runs one call at a time, so one that hangs holds up the rest
 * (AsyncStorageModule.java:64, RNCAsyncStorage.mm:218).
 */
export class Storage {
  /** What is on the disk, and so what the next launch will find. */
  readonly texts = new Map<string, string>();
  /** The keys whose write reported success, in order. */
  readonly writes: string[] = [];
  /** Makes calls fail by their kind and their key. A write that throws found no room on the disk. */
  faultOf: (call: Call, key: string) => Fault | undefined = () => undefined;
  /** How many of Android's next tries to open the database fail. */
  failingOpens = 0;

  /** The changes that iOS has made to its manifest in memory, and failed to write. */
  private readonly unwritten = new Map<string, string | null>();
  private process: object | null = null;
  private isOpen = false;
  private lastCall: Promise<unknown> = Promise.resolve();
  private releaseHungCall: (() => void) | undefined;

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
  ) {}

  seed(values: Record<string, unknown>): void {
    Object.entries(values).forEach(([key, value]) => this.texts.set(key, JSON.stringify(value)));
  }

  read(key: string): unknown {
    return JSON.parse(this.texts.get(key) || "null");
  }

  /** Setting fails from now on. So does removing on iOS, which writes a new manifest for it. */
  fillUp(): void {
    const needRoom = IS_ANDROID ? ["setItem"] : ["setItem", "removeItem"];
    this.faultOf = (call) => (needRoom.includes(call) ? "throws" : undefined);
  }

  /** Ends every fault. A call that hung goes through, and then those behind it. */
  recover(): void {
    this.faultOf = () => undefined;
    this.releaseHungCall?.();
  }

  /** Each call has two tries (ReactDatabaseSupplier.java:74-106). */
  private openDatabase(): void {
    for (let tries = 0; tries < 2 && !this.isOpen; tries += 1) {
      if (tries > 0 && INSTALLED.deletesUnopenedDatabase) this.texts.clear();
      if (this.failingOpens > 0) this.failingOpens -= 1;
      else this.isOpen = true;
    }
    if (this.isOpen) return;
    if (INSTALLED.throwsIfUnopened) this.system.crashes.push("SQLiteException");
    throw new Error("Database Error");
  }

  private enqueue<T>(call: Call, key: string, effect: (touchDisk: () => void) => T): Promise<T> {
    const { process } = this.system;
    if (process !== this.process) {
      this.process = process;
      this.isOpen = false;
      this.lastCall = Promise.resolve();
      this.unwritten.clear();
    }
    const run = async (): Promise<T> => {
      const fault = this.faultOf(call, key);
      if (fault === "never answers") {
        await new Promise<void>((release) => (this.releaseHungCall = release));
      }
      if (!process || process !== this.system.process) return new Promise(() => {});
      const touchDisk = (): void => {
        if (fault === "throws") throw new Error(`${call} failed`);
      };
      const lateness = fault === "answers 5 s late" ? fault : undefined;
      const perform = (): T => {
        if (IS_ANDROID) this.openDatabase();
        return effect(touchDisk);
      };
      return this.bridge.call(call, perform, lateness);
    };
    const answer = this.lastCall.then(run, run);
    this.lastCall = answer;
    return answer;
  }

  private inMemory(key: string): string | null {
    return (this.unwritten.has(key) ? this.unwritten : this.texts).get(key) ?? null;
  }

  private putOnDisk(key: string, text: string | null): void {
    if (text === null) this.texts.delete(key);
    else this.texts.set(key, text);
  }

  /** One transaction (AsyncStorageModule.java:186,250). */
  private writeOnAndroid(key: string, text: string | null, touchDisk: () => void): void {
    touchDisk();
    this.putOnDisk(key, text);
  }

  /** RNCAsyncStorage.mm:611-644 and 837-854. */
  private writeOnIos(key: string, text: string | null, touchDisk: () => void): void {
    const before = this.inMemory(key);
    if (before === null && text === null) return;
    const staysInFile = hasOwnFile(before) && text !== null && !INSTALLED.movesShortTextOutOfFile;
    const goesToFile = hasOwnFile(text) || staysInFile;
    if (goesToFile) touchDisk();
    // The old file is replaced or deleted before the manifest is written. Deleting needs no room.
    if (hasOwnFile(before)) this.putOnDisk(key, goesToFile ? text : null);
    if (hasOwnFile(before) && goesToFile) return;
    this.unwritten.set(key, text);
    touchDisk();
    this.unwritten.forEach((changed, changedKey) => this.putOnDisk(changedKey, changed));
    this.unwritten.clear();
  }

  /** RNCAsyncStorage.mm:590-609. */
  private get(key: string, touchDisk: () => void): string | null {
    const text = this.inMemory(key);
    try {
      touchDisk();
    } catch (error) {
      const isForgotten = !IS_ANDROID && hasOwnFile(text) && INSTALLED.forgetsUnreadableFile;
      if (isForgotten) this.unwritten.set(key, null);
      throw error;
    }
    // AsyncStorage.native.ts answers null for an empty text.
    return text || null;
  }

  private write(call: Call, key: string, text: string | null): Promise<void> {
    return this.enqueue(call, key, (touchDisk) => {
      if (IS_ANDROID) this.writeOnAndroid(key, text, touchDisk);
      else this.writeOnIos(key, text, touchDisk);
      this.writes.push(key);
    });
  }

  /** What stands in for AsyncStorage. */
  readonly api = {
    getItem: (key: string) => this.enqueue("getItem", key, (touchDisk) => this.get(key, touchDisk)),
    setItem: (key: string, text: string) => this.write("setItem", key, text),
    removeItem: (key: string) => this.write("removeItem", key, null),
  };
}
