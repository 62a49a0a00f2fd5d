import { type ComponentPropsWithRef, type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";

import { Icon } from "./icon";

/** Less than this is only padding. */
const SLACK = 8;

/** With an arrow below it while there is more, since the fold can fall between two lines or cards. */
export function MarkedScrollView(props: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const hiddenHeight = contentHeight - viewHeight - SLACK;
  return (
    <>
      <ScrollView
        {...props}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.y >= hiddenHeight)}
        scrollEventThrottle={16}
      />
      {hiddenHeight > 0 && (
        <View className="h-6 items-center border-t border-line">
          <Icon name={isAtEnd ? "expand-less" : "expand-more"} color="muted" size={22} />
        </View>
      )}
    </>
  );
}
