import { defineConfig } from "@playwright/test";

import { CHROMIUM } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: "http://localhost:8123",
    viewport: { width: 390, height: 844 },
    launchOptions: CHROMIUM,
  },
  webServer: { command: "npm run serve", port: 8123 },
});
