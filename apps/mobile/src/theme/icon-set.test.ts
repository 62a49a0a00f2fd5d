import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import { IconSet } from "./icon-set";

test("each icon has the code point that the library gives its name", () => {
  expect(MaterialIcons.glyphMap).toMatchObject(IconSet.glyphMap);
});
