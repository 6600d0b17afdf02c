// Renders the app icons and splash marks from assets/source. Run: npx tsx dev/tools/render-icons.ts
import { readFileSync } from "node:fs";
import path from "node:path";

import { DARK_COLORS, LIGHT_COLORS } from "@/config/design-tokens";
import { launchChromium } from "@/dev/launch-chromium";
const ASSETS_DIRECTORY = path.join(__dirname, "../../assets");
const IMAGE_SIZE = 1024;

/**
 * Android masks an adaptive icon down to a circle of 66/108 of its width, a radius of 313 px here.
 * The mark reaches 415 px from the center, or 282 px at this scale.
 */
const ADAPTIVE_MARK_SCALE = 0.68;

interface IconImage {
  readonly fileName: string;
  readonly coinColor: string;
  readonly stoneColor: string;
  readonly markScale: number;
  readonly hasBackground?: boolean;
}

const ICON_COLORS = { coinColor: LIGHT_COLORS.resultText, stoneColor: DARK_COLORS.accentFill };

const ICON_IMAGES: readonly IconImage[] = [
  { fileName: "icon.png", ...ICON_COLORS, markScale: 1.06, hasBackground: true },
  { fileName: "adaptive-foreground.png", ...ICON_COLORS, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: "adaptive-monochrome.png",
    coinColor: "white",
    stoneColor: "white",
    markScale: ADAPTIVE_MARK_SCALE,
  },
  {
    fileName: "splash-light.png",
    coinColor: LIGHT_COLORS.primary,
    stoneColor: LIGHT_COLORS.accentFill,
    markScale: 1,
  },
  {
    fileName: "splash-dark.png",
    coinColor: DARK_COLORS.primary,
    stoneColor: DARK_COLORS.accentFill,
    markScale: 1,
  },
];

function readSource(fileName: string): string {
  return readFileSync(path.join(ASSETS_DIRECTORY, "source", fileName), "utf8");
}

function buildPageHtml(image: IconImage): string {
  return `
    <style>
      svg { position: fixed; inset: 0; }
      #mark svg {
        --coin-color: ${image.coinColor};
        --stone-color: ${image.stoneColor};
        scale: ${image.markScale};
      }
    </style>
    ${image.hasBackground ? readSource("icon-background.svg") : ""}
    <div id="mark">${readSource("mark.svg")}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const image of ICON_IMAGES) {
      await page.setContent(buildPageHtml(image));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, image.fileName),
        omitBackground: !image.hasBackground,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
