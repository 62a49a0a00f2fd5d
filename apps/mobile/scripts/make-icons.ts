import path from "node:path";

import { chromium } from "@playwright/test";

import palette from "../src/theme/palette.json";
import { CHROMIUM } from "./chromium";

const FOLDER = path.join(__dirname, "../assets/images");
const WHITE = palette.fixed["on-stage"];

interface Look {
  run: string;
  walk: string;
  /** The share of the image that the mark fills. */
  scale: number;
  background?: string;
}

/** A stopwatch whose dial is a workout: short walks between runs that grow longer. */
function markOf({ run, walk, scale, background = "none" }: Look): string {
  let start = 0;
  const dial = [9, 9, 19, 9, 45, 9].map((length, index) => {
    start += length;
    return `<circle r="33" pathLength="100" stroke="${index % 2 ? walk : run}" stroke-width="14"
      stroke-dasharray="${length - 2} 100" stroke-dashoffset="${length - start - 1}" />`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" style="display:block">
    <rect x="-50" y="-50" width="100" height="100" fill="${background}" />
    <g transform="scale(${scale}) translate(0 7)">
      <g fill="none" transform="rotate(-90)">${dial.join("")}</g>
      <rect x="-11" y="-54" width="22" height="9" rx="4.5" fill="${walk}" />
      <path d="M-7 -12 L13 0 L-7 12 Z" fill="${run}" stroke="${run}" stroke-width="4"
        stroke-linejoin="round" />
    </g>
  </svg>`;
}

const { run, walk, page: background } = palette.dark;
const IMAGES: Record<string, Look & { size: number }> = {
  icon: { size: 1024, run, walk, scale: 0.76, background },
  "adaptive-icon": { size: 1024, run, walk, scale: 0.52 },
  "monochrome-icon": { size: 1024, run: WHITE, walk: WHITE, scale: 0.52 },
  "notification-icon": { size: 96, run: WHITE, walk: WHITE, scale: 0.95 },
  favicon: { size: 48, run, walk, scale: 1 },
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM);
  for (const [name, look] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: look.size, height: look.size } });
    await page.setContent(`<body style="margin:0">${markOf(look)}</body>`);
    await page.screenshot({
      path: path.join(FOLDER, `${name}.png`),
      omitBackground: !look.background,
    });
  }
  await browser.close();
}

void drawIcons();
