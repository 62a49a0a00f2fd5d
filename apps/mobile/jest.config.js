const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "@?expo",
  "nativewind",
  "uuid",
  "@badrap",
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{app,plugins,src,test}/**/*.test.{ts,tsx}"],
  // A file named for the other platform tests code that this one does not have.
  testPathIgnorePatterns: [platform === "ios" ? "android\\.test" : "ios\\.test"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: "packages", roots: ["<rootDir>/../../packages"] },
    onPhone("ios"),
    onPhone("android"),
  ],
};
