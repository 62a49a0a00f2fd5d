import "react-native-get-random-values";
import "./global.css";

import { registerRootComponent } from "expo";
import { loadAsync as loadFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createTrainer } from "./app/create-trainer";
import { Root } from "./app/root";
import { FONTS } from "./src/theme/fonts";

void preventAutoHideAsync();
// Begun before React, to overlap the rest of the start. Root deals with a failure.
loadFonts(FONTS).catch(() => {});
const trainer = createTrainer();
registerRootComponent(() => <Root trainer={trainer} />);
