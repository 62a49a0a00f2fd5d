module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Metro understands import(), and Jest does not.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
