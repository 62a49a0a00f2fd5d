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
