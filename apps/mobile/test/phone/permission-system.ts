import type { Bridge } from "./bridge";
import { IS_ANDROID, type System } from "./system";

/** The notification permission, with the answers that each system really gives. */
export class PermissionSystem {
  /** `denied` is final: the system shows no more prompts. */
  state: "undetermined" | "granted" | "denied" = "granted";
  /** Only Android's prompt can be dismissed, with Back. */
  answerToPrompt: "allow" | "refuse" | "dismiss" = "allow";
  promptMs = 0;
  promptCount = 0;

  private refusalsLeft = IS_ANDROID ? 2 : 1;
  private wasDismissed = false;

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
  ) {}

  private status(): { status: string; canAskAgain: boolean } {
    const unasked = IS_ANDROID ? "denied" : "undetermined";
    return {
      status: this.state === "undetermined" ? unasked : this.state,
      canAskAgain: this.state !== "denied" && !this.wasDismissed,
    };
  }

  private async prompt(): Promise<void> {
    this.promptCount += 1;
    await new Promise<void>((resolve) => this.system.soon(resolve, this.promptMs));
    this.wasDismissed = this.answerToPrompt === "dismiss";
    if (this.answerToPrompt === "allow") this.state = "granted";
    if (this.answerToPrompt === "refuse" && (this.refusalsLeft -= 1) === 0) this.state = "denied";
  }

  private async request(): Promise<object> {
    const { system } = this;
    // Android opens its activity even when it will show no prompt.
    if (IS_ANDROID) system.setForeground(false);
    system.hold(this, true);
    system.isCovered = true;
    if (this.state === "undetermined") await this.prompt();
    system.isCovered = false;
    system.hold(this, false);
    // Android hands over the answer just before the activity resumes.
    if (IS_ANDROID) system.soon(() => system.setForeground(true), 20);
    return this.status();
  }

  readonly api = {
    // The answer is taken at once, so a slow one is stale when it lands.
    getPermissionsAsync: () => {
      const status = this.status();
      return this.bridge.call("getPermissionsAsync", () => status);
    },
    requestPermissionsAsync: () =>
      this.bridge.call("requestPermissionsAsync", () => this.request()),
  };
}
