import nativewindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import palette from "./src/theme/palette.json";

type Table = Record<string, string>;

const variables = (colors: Table): Table =>
  Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value]));

const themed = Object.keys(palette.light).map((token) => [token, `var(--${token})`]);

// In px, so that large text grows the words and not the gaps, in a browser as on a phone.
const STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 48];

const config: Config = {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/**/*.tsx"] },
  presets: [nativewindPreset],
  darkMode: "media",
  theme: {
    colors: { ...Object.fromEntries(themed), ...palette.fixed },
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    fontFamily: { regular: ["Inter_400Regular"], strong: ["Inter_700Bold"] },
    extend: { borderRadius: { xl: "12px", "2xl": "16px", "3xl": "28px" } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variables(palette.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palette.dark) },
      }),
    ),
  ],
};

export default config;
