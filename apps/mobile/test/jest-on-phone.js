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

/** A Jest project that runs these files on the simulated phone. */
module.exports = (platform, files) => ({
  displayName: platform,
  rootDir: `${__dirname}/..`,
  preset: `jest-expo/${platform}`,
  testMatch: [files],
  // Such a file tests code that only the other phone has.
  testPathIgnorePatterns: [platform === "android" ? "ios\\.test" : "android\\.test"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts", "<rootDir>/test/native-views.ts"],
});
