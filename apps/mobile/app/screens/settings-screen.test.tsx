import { readFileSync } from "node:fs";

import { screen } from "@testing-library/react-native";

import { version } from "@/package.json";
import { PRIVACY_POLICY } from "@/src/features/settings/privacy-policy";
import { MINUTE } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import {
  closeApp,
  onPhone,
  openApp,
  openSettings,
  scrollerOf,
  startNextWorkout,
  tap,
  type,
  wait,
} from "@/test/runner";

test("the switches are remembered, and About gives the version", async () => {
  await openApp();
  await openSettings();
  await tap("Sound cues", "switch");
  closeApp();
  await openApp();
  await openSettings();
  expect(screen.getByRole("switch", { name: "Sound cues" })).not.toBeChecked();
  expect(screen.getByRole("switch", { name: "Voice prompts" })).toBeChecked();
  expect(screen.getByText(`Couch 10K, version ${version}`)).toBeOnTheScreen();
});

test("the notification status leads to system settings, and is fresh on return", async () => {
  phone.permission.state = "denied";
  await openApp();
  await openSettings();
  expect(screen.getByText(/^Not allowed\./)).toBeOnTheScreen();
  await tap("Open system settings");
  expect(phone.pagesOpened).toEqual(["system settings"]);
  await onPhone(phone.lock);
  phone.permission.state = "granted";
  await onPhone(phone.unlock);
  expect(screen.getByText(/^Allowed\./)).toBeOnTheScreen();
});

test("Reset all removes a live workout and its cues", async () => {
  await openApp();
  await startNextWorkout();
  await tap("Back");
  await openSettings();
  await tap("Reset all progress");
  await type("Type RESET to confirm", "RESET");
  await tap("Reset");
  expect(screen.queryByRole("button", { name: /^Return to workout/ })).toBeNull();
  expect(phone.storage.read("session")).toBeNull();
  await wait(2000);
  expect(phone.leftovers).toEqual([]);
});

test("typing reset in small letters brings a hint about capitals, which cannot scroll away", async () => {
  await openApp();
  await openSettings();
  await tap("Reset all progress");
  await type("Type RESET to confirm", "Reset ");
  expect(screen.getByRole("alert")).toHaveTextContent("Use capital letters: RESET");
  expect(scrollerOf(screen.getByRole("alert"))).toBeNull();
  expect(screen.getByRole("button", { name: "Reset" })).toBeDisabled();
  await type("Type RESET to confirm", "RESET");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a workout that ends while the store page is open has its summary, and Start works after", async () => {
  await openApp();
  await startNextWorkout();
  await tap("Back");
  await openSettings();
  await tap("Get the ad-free edition");
  await onPhone(() => phone.moveClock(30 * MINUTE));
  await wait(1000);
  await tap("Done");
  await startNextWorkout();
  expect(screen.getByRole("timer")).toHaveTextContent("5:00");
});

test("a store page that cannot be opened is told of, and logged", async () => {
  phone.bridge.fail("openBrowserAsync", "throws");
  await openApp();
  await openSettings();
  await tap("Get the ad-free edition");
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't open the store page");
  expect(phone.warnings).toEqual([expect.stringMatching(/store page: openBrowserAsync failed$/)]);
});

test.each(["Get the ad-free edition", "Open system settings"])(
  "a double tap on %s opens one page",
  async (name) => {
    await openApp();
    await openSettings();
    await tap(name);
    await wait(200);
    await tap(name);
    expect(phone.pagesOpened).toHaveLength(1);
    await wait(400);
    await tap(name);
    expect(phone.pagesOpened).toHaveLength(2);
  },
);

test("Privacy shows the policy, backups included, word for word as docs/privacy.md has it", async () => {
  await openApp();
  await openSettings();
  await tap("Privacy");
  const { title, summary, topics } = PRIVACY_POLICY;
  expect(screen.getByRole("heading", { name: "Backups" })).toBeOnTheScreen();
  for (const shown of [title, summary, ...topics.flatMap(({ name, text }) => [name, text])]) {
    expect(screen.getByText(shown)).toBeOnTheScreen();
  }

  const page = readFileSync(require.resolve("../../../../docs/privacy.md"), "utf8");
  const points = topics.map(({ name, text }) => `- **${name}.** ${text}`);
  expect(page.replace(/\s+/g, " ").trim()).toBe([`# ${title}`, summary, ...points].join(" "));

  await tap("Close");
  expect(screen.queryByText(summary)).toBeNull();
});
