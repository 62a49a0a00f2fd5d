import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { AppText } from "@/src/components/app-text";
import { useColors } from "@/src/theme/colors";

const SIZE = 96;
const STROKE = 9;
const RADIUS = (SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: "none" };

export function ProgressRing({ percent }: { percent: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Overall progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View className="absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.line} />
          {/* With square ends, since round ones would close the gap at 97%. */}
          <Circle
            {...CIRCLE}
            stroke={colors.done}
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText variant="figure" className="text-[22px]">
        {percent}%
      </AppText>
    </View>
  );
}
