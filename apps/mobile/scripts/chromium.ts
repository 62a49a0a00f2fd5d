import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** The system's Chromium: the one in the CHROMIUM variable, or else the one on PATH. */
export const CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? which.sync("chromium"),
};
