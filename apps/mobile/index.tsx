import "react-native-get-random-values";
import "./global.css";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createTrainer } from "./app/create-trainer";
import { Root } from "./app/root";
import { logFailure } from "./src/lib/log";

preventAutoHideAsync().catch((error) => logFailure("keep the splash screen up", error));
const trainer = createTrainer();
registerRootComponent(() => <Root trainer={trainer} />);
