// Usage: npm run screenshots -- [--only <scenario regex>] [--viewport <name>]... [--skip-build]
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import type { Browser } from "playwright-core";

import { launchChromium } from "@/dev/launch-chromium";

import { AppDriver, type Scenario } from "./app-driver";

const ORIGIN = "http://localhost";
const BUILD_DIRECTORY = path.resolve("dev/dist");
const OUTPUT_DIRECTORY = path.resolve("screenshots");
const ACTION_TIMEOUT_MS = 20_000;
const CONCURRENT_PAGE_COUNT = 3;

interface Viewport {
  readonly width: number;
  readonly height: number;
  readonly scale: number;
  /** The status bar, and the home bar or Android's three navigation buttons. */
  readonly insets: { readonly top: number; readonly bottom: number };
}

const VIEWPORTS: Readonly<Record<string, Viewport>> = {
  phone: { width: 390, height: 844, scale: 2, insets: { top: 47, bottom: 34 } },
  small: { width: 360, height: 640, scale: 2, insets: { top: 24, bottom: 48 } },
  tablet: { width: 820, height: 1180, scale: 1, insets: { top: 24, bottom: 20 } },
  landscape: { width: 1180, height: 820, scale: 1, insets: { top: 24, bottom: 20 } },
};

const BASE_SETTINGS = {
  decimals: 2,
  separator: "period",
  evalMode: "CHN",
  theme: "system",
  keySound: false,
  vibration: false,
  firstRunDone: true,
};

function buildDevEntry(): void {
  execFileSync(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", "dist"],
    {
      cwd: "dev",
      env: { ...process.env, EXPO_OFFLINE: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
}

async function loadScenarios(): Promise<Scenario[]> {
  const directory = path.join(__dirname, "scenarios");
  const modules = await Promise.all(
    readdirSync(directory).map((fileName) => import(path.join(directory, fileName))),
  );
  return modules.flatMap((module) => module.scenarios);
}

async function runScenario(
  browser: Browser,
  scenario: Scenario,
  viewportName: string,
): Promise<void> {
  const { scale, insets, ...viewport } = VIEWPORTS[viewportName];
  const documents = { settings: { ...BASE_SETTINGS, ...scenario.settings }, ...scenario.documents };
  const localStorage = Object.entries(documents).map(([name, data]) => ({
    name: `quoin/document/${name}`,
    value: JSON.stringify({ version: 1, data }),
  }));
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: scale,
    permissions: ["clipboard-read", "clipboard-write"],
    storageState: { cookies: [], origins: [{ origin: ORIGIN, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Files come straight from the build directory, so no server runs and no request leaves.
  await context.route("**/*", (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = pathname === "/" ? "index.html" : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(BUILD_DIRECTORY, filePath) }).catch(() => route.abort());
  });

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  const title = `${viewportName}/${scenario.name}`;
  const reportFailure = (error: unknown): void => {
    console.error(`FAILED ${title}: ${String(error).slice(0, 600)}`);
    process.exitCode = 1;
  };
  page.on("pageerror", reportFailure);
  const app = new AppDriver(page, path.join(OUTPUT_DIRECTORY, title));
  try {
    await page.goto(`${ORIGIN}/?ad=${scenario.adBehavior ?? "placeholder"}`);
    await scenario.run(app);
    console.log(title);
  } catch (error) {
    reportFailure(error);
    await app.capture("FAILED").catch(reportFailure);
  }
  await context.close();
}

async function runScreenshots(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      only: { type: "string", default: "" },
      viewport: { type: "string", multiple: true, default: Object.keys(VIEWPORTS) },
      "skip-build": { type: "boolean", default: false },
    },
  });
  if (!options["skip-build"]) buildDevEntry();

  const scenarios = (await loadScenarios()).filter(({ name }) =>
    new RegExp(options.only).test(name),
  );
  const jobs = options.viewport.flatMap((viewportName) =>
    scenarios.map((scenario) => ({ scenario, viewportName })),
  );
  const browser = await launchChromium();
  async function runJobs(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      await runScenario(browser, job.scenario, job.viewportName);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, runJobs));
  await browser.close();
}

void runScreenshots();
