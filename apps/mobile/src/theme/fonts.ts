import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

import { IconSet } from "./icon-set";

export const FONTS = { Inter_400Regular, Inter_700Bold, ...IconSet.font };
