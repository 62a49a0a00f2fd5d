import { execSync } from "node:child_process";

// A native module installed twice may be linked at the wrong version, and `verify` only warns.
const report = execSync("expo-modules-autolinking verify --json", { encoding: "utf8" });
const { duplicates } = JSON.parse(report) as { duplicates: { name: string }[] };

if (duplicates.length > 0) {
  throw new Error(`Installed twice: ${duplicates.map(({ name }) => name).join(", ")}`);
}
console.log("Each native module is installed once.");
