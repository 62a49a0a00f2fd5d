import type { ReactElement } from "react";
import { TextInput, View } from "react-native";

import { AppText, CompactText } from "./app-text";

interface ConfirmFieldProps {
  word: string;
  typed: string;
  onChange: (typed: string) => void;
}

/** Its error takes the label's place, so that it needs no more room above the keyboard. */
export function ConfirmField({ word, typed, onChange }: ConfirmFieldProps): ReactElement {
  const label = `Type ${word} to confirm`;
  const lacksCapitals = typed.trim() !== word && typed.trim().toUpperCase() === word;
  return (
    <View className="gap-1 px-6 pt-3">
      <CompactText>
        {lacksCapitals && (
          <AppText role="alert" variant="hint" color="danger">
            Use capital letters: {word}
          </AppText>
        )}
        {!lacksCapitals && <AppText variant="hint">{label}</AppText>}
      </CompactText>
      <TextInput
        aria-label={label}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        value={typed}
        onChangeText={onChange}
        className="min-h-12 rounded-xl border border-muted px-4 font-regular text-base text-ink"
      />
    </View>
  );
}
