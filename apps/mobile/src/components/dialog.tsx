import { bindNumbers } from "@couch-10k/plan";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import { ConfirmField } from "./confirm-field";
import { Panel, useOverlay } from "./overlay";

interface Question {
  title: string;
  hint: string;
  /** Shown after Cancel, which every dialog has. */
  answers: readonly Pick<ButtonProps, "label" | "onPress" | "kind">[];
  /** A word that must be typed before an answer can be given. */
  mustType?: string;
}

function Dialog({ title, hint, answers, mustType }: Question): ReactElement {
  const show = useOverlay();
  const [typed, setTyped] = useState("");
  const close = (): void => show(null);

  const buttons = (
    <View
      className={`px-2 py-3 ${answers.length > 1 ? "flex-col-reverse items-end" : "flex-row flex-wrap justify-end"}`}
    >
      <Button label="Cancel" kind="text" onPress={close} />
      {answers.map(({ label, onPress, kind = "danger" }) => (
        <Button
          key={label}
          label={label}
          kind={kind}
          disabled={mustType !== undefined && typed.trim() !== mustType}
          onPress={() => {
            close();
            onPress();
          }}
        />
      ))}
    </View>
  );

  return (
    <Panel
      place={mustType ? "top" : "centre"}
      onPressOutside={mustType ? undefined : close}
      footer={
        <>
          {mustType && <ConfirmField word={mustType} typed={typed} onChange={setTyped} />}
          {buttons}
        </>
      }
    >
      <View className="gap-3 px-6 pt-6">
        <AppText role="heading" variant="title">
          {bindNumbers(title)}
        </AppText>
        <AppText color="muted">{hint}</AppText>
      </View>
    </Panel>
  );
}

export function useAsk(): (question: Question) => void {
  const show = useOverlay();
  return (question) => show({ name: question.title, content: <Dialog {...question} /> });
}
