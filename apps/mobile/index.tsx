import "react-native-get-random-values";
import "./global.css";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createTrainer } from "./app/create-trainer";
import { Root } from "./app/root";

void preventAutoHideAsync();
const trainer = createTrainer();
registerRootComponent(() => <Root trainer={trainer} />);
