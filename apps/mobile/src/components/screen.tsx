import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenToast } from "./toast";

interface ScreenProps {
  appBar: ReactElement;
  /** Stays in view under the app bar. */
  header?: ReactNode;
  children: ReactNode;
  /** Stays within the thumb's reach while the rest scrolls. */
  footer?: ReactNode;
}

export function Screen({ appBar, header, children, footer }: ScreenProps): ReactElement {
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      {appBar}
      {header}
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        {children}
      </ScrollView>
      <ScreenToast />
      {footer}
    </View>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-1 border-t border-line px-4 py-2">{children}</View>;
}
