import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useState } from "react";

import type { ScreenRequest } from "@/src/store/events";
import { useTrainer } from "@/src/store/trainer-context";
import { useColors } from "@/src/theme/colors";

import { OverlayHost } from "./overlay-host";
import type { Routes } from "./routes";
import { ProgrammeScreen } from "./screens/programme-screen";
import { SettingsScreen } from "./screens/settings-screen";
import { TimerScreen } from "./screens/timer-screen";
import { WorkoutDetailScreen } from "./screens/workout-detail-screen";

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement {
  const { state, events } = useTrainer();
  const navigation = useNavigationContainerRef<Routes>();
  const colors = useColors();
  const [initialState] = useState(() => {
    const { session, progress } = state.getState();
    const programme = { name: "Programme", params: { week: progress.currentWeek } };
    return { routes: session ? [programme, { name: "Timer" }] : [programme] };
  });

  useEffect(() => {
    // The Programme stays at the bottom of the stack, so that Back from the Timer leads to it.
    function open(request: ScreenRequest): void {
      if (request.name === "Programme") {
        navigation.navigate("Programme", { week: request.week }, { pop: true });
      } else if (navigation.getCurrentRoute()?.name !== "Timer") {
        navigation.dispatch(({ routes, ...stack }) =>
          CommonActions.reset({
            ...stack,
            index: 1,
            routes: [...routes.slice(0, 1), { name: "Timer" }],
          }),
        );
      }
    }

    events.on("screenRequest", open);
    return () => events.off("screenRequest", open);
  }, [events, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state: { routes, index }, children }) => (
          <OverlayHost screenKey={routes[index]?.key}>{children}</OverlayHost>
        )}
      >
        <Stack.Screen name="Programme" component={ProgrammeScreen} />
        <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
        <Stack.Screen
          name="Timer"
          component={TimerScreen}
          // From iOS 26, a swipe anywhere on the screen would go back.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
