import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const STRIP = "min-h-12 flex-row items-center gap-3 bg-card px-4 py-1";

interface NoticeProps {
  icon: IconName;
  text: string;
  /** Leads to where the trouble can be put right. */
  onPress?: () => void;
}

/** A strip that stays for as long as something is wrong. */
export function Notice({ icon, text, onPress }: NoticeProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} color="muted" size={20} />
      <AppText variant="hint" color="ink" className="flex-1">
        {text}
      </AppText>
    </>
  );
  if (!onPress) return <View className={STRIP}>{content}</View>;
  return (
    <Touchable label={text} onPress={onPress} className={`${STRIP} gap-2 pr-1`}>
      {content}
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
