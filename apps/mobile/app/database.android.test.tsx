import { screen } from "@testing-library/react-native";

import { completionsOf } from "@/test/fixtures/completions";
import { SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import { openApp, tap, wait } from "@/test/runner";

const continueButton = () => screen.getByRole("button", { name: "Continue: Week 1 · Day 3" });

beforeEach(() => phone.storage.seed({ completions: completionsOf("w01d1", "w01d2") }));

test("a database that opens at the second try has every checkmark", async () => {
  phone.storage.failingOpens = 1;
  await openApp();
  expect(continueButton()).toBeOnTheScreen();
});

test("one that will not open shows the cause, and Try again finds every checkmark", async () => {
  phone.storage.failingOpens = Infinity;
  await openApp();
  expect(screen.getByText("Database Error")).toBeOnTheScreen();
  phone.storage.failingOpens = 0;
  await tap("Try again");
  await wait(SECOND);
  expect(continueButton()).toBeOnTheScreen();
});
