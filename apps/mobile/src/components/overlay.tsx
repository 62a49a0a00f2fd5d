import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MarkedScrollView } from "./marked-scroll-view";
import { Toast, ToastContext } from "./toast";

/** A dialog, menu or sheet, with the name that a screen reader gives it. */
export interface Overlay {
  readonly name: string;
  readonly content: ReactElement;
  /** A menu leaves the screen in view, so a toast stays there. */
  readonly isMenu?: boolean;
}

/** Shows an overlay in place of any other; null closes it. */
export const OverlayContext = createContext<(overlay: Overlay | null) => void>(() => {});

export const useOverlay = (): ((overlay: Overlay | null) => void) => useContext(OverlayContext);

const PLACES = {
  centre: { frame: "justify-center items-center p-4", panel: "w-full rounded-3xl" },
  top: { frame: "items-center p-4", panel: "w-full rounded-3xl" },
  bottom: { frame: "justify-end items-center pt-4", panel: "w-full rounded-t-3xl" },
  corner: { frame: "items-end p-2", panel: "min-w-48 rounded-xl border border-line shadow-lg" },
};

interface PanelProps {
  place: keyof typeof PLACES;
  onPressOutside?: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** An arrow then shows that there is more. */
  isLong?: boolean;
}

/** The surface of an overlay. It keeps clear of the system bars and the keyboard, and scrolls. */
export function Panel({
  place,
  onPressOutside,
  children,
  footer,
  isLong,
}: PanelProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const message = useContext(ToastContext);
  const { frame, panel } = PLACES[place];
  const isSheet = place === "bottom";
  const Scroller = isLong ? MarkedScrollView : ScrollView;
  const toast = message && <Toast message={message} />;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className={`flex-1 ${place === "corner" ? "" : "bg-scrim"}`}
        style={{ paddingTop: top, paddingBottom: isSheet ? 0 : bottom }}
      >
        {isSheet && toast}
        <View className={`flex-1 ${frame}`}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onPressOutside}
            className="absolute inset-0"
          />
          <View
            className={`max-w-[480px] shrink bg-raised ${panel}`}
            style={{ paddingBottom: isSheet ? bottom : 0 }}
          >
            <Scroller
              tabIndex={footer ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              // It grows by default, and Yoga would stretch the panel with it.
              style={{ flexGrow: 0 }}
            >
              {children}
            </Scroller>
            {footer}
          </View>
        </View>
        {!isSheet && toast}
      </View>
    </KeyboardAvoidingView>
  );
}
