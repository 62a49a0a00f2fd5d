import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";

interface CardProps {
  title: string;
  hint: string;
  children?: ReactNode;
}

export function Card({ title, hint, children }: CardProps): ReactElement {
  return (
    <View className="gap-3 rounded-2xl border border-line bg-card p-4">
      <View className="gap-1">
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText variant="hint">{hint}</AppText>
      </View>
      {children}
    </View>
  );
}
