const onPhone = require("./test/jest-on-phone");

const TESTS = "<rootDir>/{app,src}/**/*.test.{ts,tsx}";

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: "packages", roots: ["<rootDir>/../../packages"] },
    { displayName: "config", testMatch: ["<rootDir>/{plugins,test}/*.test.ts"] },
    onPhone("ios", TESTS),
    onPhone("android", TESTS),
  ],
};
