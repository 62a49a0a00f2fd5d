const colourNames = require("color-name");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const inApp = (folders) => folders.map((folder) => `apps/mobile/${folder}`);

/** From the bottom up. Each layer may import only from itself and from those before it. */
const LAYERS = [
  ["packages/plan"],
  ["packages/timer"],
  inApp(["src/lib", "src/theme"]),
  inApp(["src/store"]),
  inApp(["src/components"]),
  inApp(["src/features"]),
  inApp(["app"]),
];

const zones = [
  ...LAYERS.slice(0, -1).map((target, index) => ({
    target,
    from: LAYERS.slice(index + 1).flat(),
    message: "No import runs upward.",
  })),
  {
    target: "apps/mobile/src/features/cues/domain",
    from: "apps/mobile/src/features/cues/device",
    message: "The domain reaches a device only through its ports.",
  },
];

const DEVICE = ["react", "react-*", "expo", "expo-*", "@react-*", "@expo/*"];

// A name counts when it is the whole string, or a class's arbitrary value.
const COLOUR = `/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(|(^|\\[)(${Object.keys(colourNames).join("|")})($|\\])/i`;

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/test-results", "apps/mobile/{android,ios}"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: `${__dirname}/apps/mobile/tsconfig.json` } },
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-syntax": [
        "error",
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: "Name the colour in src/theme/palette.json.",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.{test,spec}.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
    },
  },
  {
    files: ["packages/**", "apps/mobile/src/features/cues/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: DEVICE, message: "This code knows no React and no device." }] },
      ],
    },
  },
]);
