import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { Panel, useOverlay } from "./overlay";
import { Touchable } from "./touchable";

/** The overflow menu. Its one item opens a screen, which closes the menu. */
export function Menu({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const show = useOverlay();
  return (
    <Panel place="corner" onPressOutside={() => show(null)}>
      <View role="menu" className="py-1">
        <Touchable role="menuitem" label={label} onPress={onPress} className="justify-center px-4">
          <AppText>{label}</AppText>
        </Touchable>
      </View>
    </Panel>
  );
}
