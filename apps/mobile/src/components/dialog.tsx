import { type ReactElement, useState } from "react";
import { TextInput, View } from "react-native";

import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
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
  const fieldLabel = `Type ${mustType} to confirm`;
  const word = typed.trim();
  const lacksCapitals = word !== mustType && word.toUpperCase() === mustType;

  const buttons = (
    <View
      className={`p-4 ${answers.length > 1 ? "flex-col-reverse items-end" : "flex-row flex-wrap justify-end"}`}
    >
      <Button label="Cancel" kind="text" onPress={close} />
      {answers.map(({ label, onPress, kind = "danger" }) => (
        <Button
          key={label}
          label={label}
          kind={kind}
          disabled={mustType !== undefined && word !== mustType}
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
      footer={buttons}
    >
      <View className="gap-3 px-6 pt-6">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="muted">{hint}</AppText>
        {mustType && (
          <View className="gap-1">
            <AppText variant="hint">{fieldLabel}</AppText>
            <TextInput
              aria-label={fieldLabel}
              autoFocus
              autoCapitalize="characters"
              autoCorrect={false}
              maxFontSizeMultiplier={2}
              value={typed}
              onChangeText={setTyped}
              className="min-h-12 rounded-xl border border-muted px-4 font-regular text-base text-ink"
            />
            {lacksCapitals && (
              <AppText role="alert" variant="hint" color="danger">
                Use capital letters: {mustType}
              </AppText>
            )}
          </View>
        )}
      </View>
    </Panel>
  );
}

export function useAsk(): (question: Question) => void {
  const show = useOverlay();
  return (question) => show({ name: question.title, content: <Dialog {...question} /> });
}
