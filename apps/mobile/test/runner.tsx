import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet, type ViewStyle } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { Root } from "@/app/root";
import type { Trainer } from "@/src/store/trainer-context";

import { launch } from "./launch";
import { phone } from "./phone/phone";
import { IS_ANDROID } from "./phone/system";

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

/** VoiceOver knows neither of these roles, so on iOS they are buttons. */
export const TAB = IS_ANDROID ? "tab" : "button";
export const MENU_ITEM = IS_ANDROID ? "menuitem" : "button";

/** Does something to the phone, then lets the screens follow. */
export const onPhone = async (action: () => unknown): Promise<void> =>
  act(async () => {
    action();
    await phone.pass(0);
  });

export const wait = (ms: number): Promise<void> => act(() => phone.pass(ms));

/** Quicker than `wait` for a long time, since nothing renders in the background. */
export async function pocketFor(ms: number): Promise<void> {
  await onPhone(phone.lock);
  await wait(ms);
  await onPhone(phone.unlock);
}

export async function showScreens(trainer: Trainer): Promise<void> {
  render(<Root trainer={trainer} />);
  await wait(0);
}

export async function openApp(): Promise<Trainer> {
  const trainer = await launch();
  await showScreens(trainer);
  return trainer;
}

export function closeApp(): void {
  screen.unmount();
  phone.kill();
}

/** Takes no time, so that a test's clock moves only when the test says so. */
export async function tap(name: Name, role = "button"): Promise<void> {
  await onPhone(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function longPress(name: Name, role = "button"): Promise<void> {
  const label = screen.getByRole(role, { name }).props.accessibilityLabel;
  await onPhone(() => fireGestureHandler(getByGestureTestId(label)));
}

export const type = (label: string, text: string): Promise<void> =>
  onPhone(() => fireEvent.changeText(screen.getByLabelText(label), text));

export async function openSettings(): Promise<void> {
  await tap("More options");
  await tap("Settings", MENU_ITEM);
}

export async function startNextWorkout(): Promise<void> {
  await tap(/^Continue/);
  await tap("Start");
}

export async function skipToTheEnd(): Promise<void> {
  while (!screen.queryByRole("heading", { name: "Workout complete" })) {
    await wait(500);
    await tap("Skip interval");
  }
}

export async function markComplete(): Promise<void> {
  await tap("End");
  await tap("Mark as complete");
}

/** Android's Back button, or VoiceOver's scrub, made while this element has the focus. */
export const escapeFrom = (element: Element): Promise<void> =>
  onPhone(() => fireEvent(element, IS_ANDROID ? "requestClose" : "accessibilityEscape"));

/** Each style as the nearest view at or around an element sets it. */
export const styleAround = (element: Element | null): ViewStyle =>
  element ? { ...styleAround(element.parent), ...StyleSheet.flatten(element.props.style) } : {};

/** What can scroll an element out of view, if anything can. */
export function scrollerOf(element: Element | null): Element | null {
  return !element || String(element.type) === "RCTScrollView"
    ? element
    : scrollerOf(element.parent);
}
