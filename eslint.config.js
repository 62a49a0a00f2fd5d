const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const forbidImports = (files, group, message) => ({
  files,
  ignores: ["**/*.test.*"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

const DEVICE = ["react", "react-*", "expo", "expo-*", "@react-*", "@expo/*"];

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
          selector: "Literal[value=/#[0-9a-f]{3,8}\\b|rgba?\\(/i]",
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
    },
  },
  forbidImports(["apps/mobile/src/**"], ["@/app/*"], "No import runs upward."),
  forbidImports(
    ["apps/mobile/src/{store,components,lib,theme}/**"],
    ["@/app/*", "@/src/features/*"],
    "No import runs upward.",
  ),
  forbidImports(
    ["packages/**", "apps/mobile/src/features/cues/domain/**"],
    [...DEVICE, "@/app/*"],
    "This code knows no React and no device.",
  ),
]);
