import { fireEvent, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { AccessibilityInfo } from "react-native";

import palette from "@/src/theme/palette.json";
import { setSystemTheme } from "@/test/native-views";
import { phone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";
import { MENU_ITEM, onPhone, openApp, scrollerOf, startNextWorkout, tap } from "@/test/runner";

test("the menu is no taller than its item", async () => {
  await openApp();
  await tap("More options");
  const item = screen.getByRole(MENU_ITEM, { name: "Settings" });
  expect(scrollerOf(item)).toHaveStyle({ flexGrow: 0 });
});

if (IS_ANDROID) {
  test("TalkBack is taken to the name of each overlay", async () => {
    await openApp();
    await startNextWorkout();
    const shownWindows = new Set();
    for (const [button, name] of [
      ["End", "End this workout?"],
      ["Mark as complete", "Workout complete"],
    ]) {
      await tap(button);
      AccessibilityInfo.sendAccessibilityEvent.mockClear();
      // Android tells of a window once.
      const window = screen.root.findByType("RCTModalHostView");
      if (!shownWindows.has(window)) fireEvent(window, "show");
      shownWindows.add(window);
      const { calls } = AccessibilityInfo.sendAccessibilityEvent.mock;
      expect(calls.map(([view, event]) => [view.props.accessibilityLabel, event])).toEqual([
        [name, "focus"],
      ]);
    }
  });
} else {
  test("VoiceOver cannot reach what is under a dialog", async () => {
    await openApp();
    await startNextWorkout();
    await tap("End");
    expect(screen.queryByRole("button", { name: "Skip interval" })).toBeNull();
    await tap("Cancel");
    expect(screen.getByRole("button", { name: "Skip interval" })).toBeOnTheScreen();
  });
}

test("text and surfaces keep to one theme, even if it changes while the app is not active", async () => {
  const title = () => screen.getByRole("heading", { name: "Couch 10K" });
  await openApp();
  await onPhone(() => setSystemTheme("dark"));
  expect(title()).toHaveStyle({ color: palette.dark.ink });

  phone.system.isCovered = true;
  await onPhone(() => setSystemTheme("light"));
  const themeOfSurfaces = colorScheme.get();
  expect(title()).toHaveStyle({ color: palette[themeOfSurfaces].ink });
});
