import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MarkedScrollView } from "./marked-scroll-view";
import { ScreenToast } from "./toast";

interface ScreenProps {
  appBar: ReactElement;
  /** Stays in view under the app bar. */
  header?: ReactNode;
  children: ReactNode;
  /** Stays within the thumb's reach while the rest scrolls. */
  footer?: ReactNode;
  /** An arrow then shows that there is more. */
  isLong?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen(props: ScreenProps): ReactElement {
  const { appBar, header, children, footer, isLong, scrollRef } = props;
  const Scroller = isLong ? MarkedScrollView : ScrollView;
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      {appBar}
      {header}
      <Scroller ref={scrollRef} tabIndex={0} contentContainerClassName="grow">
        {children}
      </Scroller>
      <ScreenToast />
      {footer}
    </View>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-1 border-t border-line px-4 py-2">{children}</View>;
}
