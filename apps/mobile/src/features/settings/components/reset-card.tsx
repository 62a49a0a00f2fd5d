import { describeContinue } from "@couch-10k/plan";
import type { ReactElement } from "react";

import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { useAsk } from "@/src/components/dialog";
import { FIRST_LAUNCH } from "@/src/store/state";
import { useActions } from "@/src/store/trainer-context";

export function ResetCard(): ReactElement {
  const { resetAll } = useActions();
  const ask = useAsk();
  const askToReset = (): void =>
    ask({
      title: "Reset all progress?",
      hint: `Every checkmark and any live workout are removed, for good. ${describeContinue(FIRST_LAUNCH.progress)}`,
      mustType: "RESET",
      answers: [{ label: "Reset", onPress: resetAll }],
    });
  return (
    <Card title="Progress" hint="Start again from Week 1. Your settings are kept.">
      <Button label="Reset all progress" kind="danger" onPress={askToReset} className="bg-line" />
    </Card>
  );
}
