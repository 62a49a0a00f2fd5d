import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A dialog, menu or sheet, with the name that a screen reader gives it. */
export interface Overlay {
  readonly name: string;
  readonly content: ReactElement;
}

/** Shows an overlay in place of any other; null closes it. */
export const OverlayContext = createContext<(overlay: Overlay | null) => void>(() => {});

export const useOverlay = (): ((overlay: Overlay | null) => void) => useContext(OverlayContext);

const PLACES = {
  centre: { frame: "bg-scrim justify-center items-center p-4", panel: "w-full rounded-3xl" },
  top: { frame: "bg-scrim items-center p-4", panel: "w-full rounded-3xl" },
  bottom: { frame: "bg-scrim justify-end items-center pt-4", panel: "w-full rounded-t-3xl" },
  corner: { frame: "items-end p-2", panel: "min-w-48 rounded-xl border border-line shadow-lg" },
};

interface PanelProps {
  place: keyof typeof PLACES;
  onPressOutside?: () => void;
  children: ReactNode;
}

/** The surface of an overlay. It keeps clear of the system bars and the keyboard, and scrolls. */
export function Panel({ place, onPressOutside, children }: PanelProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { frame, panel } = PLACES[place];
  const insets = place === "bottom" ? { paddingBottom: bottom } : { marginBottom: bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className={`flex-1 ${frame}`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onPressOutside}
          className="absolute inset-0"
        />
        <View
          className={`max-w-[480px] shrink bg-raised ${panel}`}
          style={[{ marginTop: top }, insets]}
        >
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
