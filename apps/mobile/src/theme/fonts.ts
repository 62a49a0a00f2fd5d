import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";

export const FONTS = { Inter_400Regular, Inter_700Bold, ...MaterialIcons.font };
