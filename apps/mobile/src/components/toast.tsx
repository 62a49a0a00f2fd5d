import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactElement, useContext } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";

/** A snackbar. It takes room of its own, so it covers nothing. */
export function Toast({ message }: { message: string }): ReactElement {
  return (
    <View className="mx-2 my-1 rounded bg-ink px-4 py-2">
      <AppText role="alert" variant="hint" color="page">
        {message}
      </AppText>
    </View>
  );
}

/** The toast that the screen in front is to show. */
export const ToastContext = createContext<string | undefined>(undefined);

export function ScreenToast(): ReactElement | null {
  const message = useContext(ToastContext);
  return useIsFocused() && message ? <Toast message={message} /> : null;
}
