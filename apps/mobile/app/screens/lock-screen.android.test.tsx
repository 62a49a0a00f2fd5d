import { screen } from "@testing-library/react-native";

import { MINUTE, SECOND, tonesHeard } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import { onPhone, openApp, showScreens, startNextWorkout, tap, wait } from "@/test/runner";

test("a tap on the card opens the Timer, even in a pause", async () => {
  await openApp();
  await startNextWorkout();
  await wait(SECOND);
  await tap("Pause");
  await tap("Back");
  await onPhone(phone.lock);
  await onPhone(() => phone.service.tapCard());
  expect(screen.getByRole("timer")).toHaveTextContent("4:59");
});

test("a swipe-away keeps the tones going, and the new screens show the summary", async () => {
  phone.system.isSilenced = true;
  const trainer = await openApp();
  await startNextWorkout();
  await wait(MINUTE + 1100);
  await onPhone(() => phone.swipeAway());
  screen.unmount();
  await wait(30 * MINUTE);
  expect(tonesHeard()).toHaveLength(18);

  phone.unlock();
  await showScreens(trainer);
  await tap("Done");
  expect(screen.getByRole("progressbar")).toHaveTextContent("2%");
});

test("after Android has stopped the service, a banner leads to the app's settings", async () => {
  const BANNER = /^Android stopped the cues/;
  await openApp();
  await startNextWorkout();
  await wait(SECOND);
  await onPhone(phone.lock);
  await onPhone(() => phone.service.demote());
  await wait(MINUTE);
  await onPhone(phone.unlock);
  await wait(3 * SECOND);
  expect(screen.queryByText("You can lock your phone now")).toBeNull();
  await tap(BANNER);
  expect([phone.pagesOpened, phone.service.state]).toEqual([["system settings"], "foreground"]);

  await tap("End");
  await tap("Discard");
  await startNextWorkout();
  expect(screen.queryByText(BANNER)).toBeNull();
});
