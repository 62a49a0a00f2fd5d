import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { phone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";
import { openApp, openSettings, startNextWorkout, tap } from "@/test/runner";

import * as slot from "./ad-slot";

const banner = () => screen.queryByText("Buy shoes", { includeHiddenElements: true });
const viewCount = () => screen.root.findAll(({ type }) => typeof type === "string").length;

function showStandInBanner() {
  jest.spyOn(slot, "LocalAdSlot").mockImplementation(() => <Text>Buy shoes</Text>);
}

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.APP_EDITION;
});

test("a slot with nothing to show takes no space", async () => {
  process.env.APP_EDITION = "paid";
  await openApp();
  const withNoSlot = viewCount();
  screen.unmount();

  process.env.APP_EDITION = "free";
  await openApp();
  expect(viewCount()).toBe(withNoSlot);
});

test("no ad is mounted while the Timer shows", async () => {
  showStandInBanner();
  await openApp();
  await startNextWorkout();
  expect(banner()).toBeNull();
  await tap("Back");
  expect(banner()).toBeOnTheScreen();
});

test("the free edition links to the paid one in this phone's store", async () => {
  await openApp();
  await openSettings();
  await tap("Get the ad-free edition");
  const store = IS_ANDROID
    ? /^https:\/\/play\.google\.com\/.*\.adfree$/
    : /^https:\/\/apps\.apple\.com\//;
  expect(phone.pagesOpened).toEqual([expect.stringMatching(store)]);
});

test("the paid edition has neither the slot nor the link", async () => {
  process.env.APP_EDITION = "paid";
  showStandInBanner();
  await openApp();
  expect(banner()).toBeNull();
  await openSettings();
  expect(screen.queryByRole("button", { name: "Get the ad-free edition" })).toBeNull();
});
