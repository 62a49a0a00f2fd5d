import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface AppBarProps {
  title: string;
  onBack?: () => void;
  onMore?: () => void;
}

function barButton(label: string, icon: IconName, onPress: () => void): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} className="items-center justify-center rounded-full">
      <Icon name={icon} />
    </Touchable>
  );
}

export function AppBar({ title, onBack, onMore }: AppBarProps): ReactElement {
  return (
    <View className="border-b border-line bg-bar" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-14 flex-row items-center px-1">
        {onBack && barButton("Back", "arrow-back", onBack)}
        <AppText
          role="heading"
          variant="figure"
          className={`flex-1 text-[22px] ${onBack ? "px-1" : "px-3"}`}
        >
          {title}
        </AppText>
        {onMore && barButton("More options", "more-vert", onMore)}
      </View>
    </View>
  );
}
