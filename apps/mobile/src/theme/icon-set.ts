import iconFont from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";
import createIconSet from "@expo/vector-icons/createIconSet";

/** The Material icons in use. The library's own table would put over 2,000 names in the bundle. */
const CODE_POINTS = {
  "arrow-back": 0xe5c4,
  check: 0xe5ca,
  "check-circle": 0xe86c,
  "chevron-right": 0xe5cc,
  "directions-run": 0xe566,
  "directions-walk": 0xe536,
  "more-vert": 0xe5d4,
  "notifications-off": 0xe7f6,
  pause: 0xe034,
  "pause-circle": 0xe1a2,
  "play-arrow": 0xe037,
  replay: 0xe042,
  "skip-next": 0xe044,
  stop: 0xe047,
  timer: 0xe425,
};

export type IconName = keyof typeof CODE_POINTS;

export const IconSet = createIconSet(CODE_POINTS, "material", iconFont);
