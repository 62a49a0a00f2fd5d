import { DeviceEventEmitter, Dimensions, Platform, type ScaledSize } from "react-native";

import { phone as mockPhone } from "./phone/phone";

// Jest's own View and Modal keep every prop. React Native's translate some and drop the rest.
jest.unmock("react-native/Libraries/Components/View/View");
jest.mock("react-native/Libraries/Components/View/ViewNativeComponent", () => {
  const { Component, createElement } = jest.requireActual("react");
  class NativeView extends Component {
    measure(): void {}
    render(): unknown {
      const known = Object.entries(this.props).filter(([name]) => !name.startsWith("aria-"));
      return createElement("View", Object.fromEntries(known));
    }
  }
  return { __esModule: true, default: NativeView };
});

// iOS does not present a Modal while the store page is presented, and does not try again.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { createElement, useState } = jest.requireActual("react");
  function Modal(props: object): unknown {
    const [isRefused] = useState(mockPhone.pagesOpened.length > 0);
    return isRefused ? null : createElement("Modal", props);
  }
  return { __esModule: true, default: Modal };
});
if (Platform.OS === "android") jest.dontMock("react-native/Libraries/Modal/Modal");

// Jest's own hook always answers "light".
jest.unmock("react-native/Libraries/Utilities/useColorScheme");
jest.mock("react-native/Libraries/Utilities/NativeAppearance", () => ({
  __esModule: true,
  default: { getColorScheme: () => "light", addListener() {}, removeListeners() {} },
}));

export const setSystemTheme = (colorScheme: "light" | "dark"): void =>
  DeviceEventEmitter.emit("appearanceChanged", { colorScheme });

export function setScreen(size: Omit<ScaledSize, "scale">): void {
  Dimensions.set({ window: { ...size, scale: 3 } });
}

beforeEach(() => setScreen({ width: 393, height: 852, fontScale: 1 }));
