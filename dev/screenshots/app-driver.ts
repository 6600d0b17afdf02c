import type { Locator, Page } from "playwright-core";

import { DARK_COLORS, LIGHT_COLORS } from "@/config/design-tokens";
import { toSpokenKeyLabels } from "@/dev/key-labels";
import type { Settings } from "@/stores/settings-store";

/** Long enough for a sheet or the tab indicator to finish moving. */
const SETTLE_MS = 400;
const MAX_SCHEME_ATTEMPTS = 10;

export interface Scenario {
  readonly name: string;
  readonly settings?: Partial<Settings>;
  /** Stored documents by collection name, in format version 1. */
  readonly documents?: Readonly<Record<string, unknown>>;
  readonly adBehavior?: "placeholder" | "failure";
  readonly run: (app: AppDriver) => Promise<void>;
}

/** 6 decimals and the comma separator: with amounts in the billions, the widest figures. */
export const WIDEST_FORMAT = { decimals: 6, separator: "comma" } as const;

/** Operates the running app through its spoken labels, as a user would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly pathPrefix: string,
  ) {}

  /** The last visible match, so that a sheet or the pad takes precedence over the screen. */
  findByLabel(label: string | RegExp, selector = "*"): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator(`${selector}:not([aria-hidden=true] *)`))
      .filter({ visible: true })
      .last();
  }

  /** Taps each labelled button, tab, radio or switch in turn. */
  async tap(...labels: (string | RegExp)[]): Promise<void> {
    for (const label of labels) {
      await this.findByLabel(
        label,
        ":is([role=button],[role=tab],[role=radio],[role=switch])",
      ).click();
    }
  }

  async longPress(label: string): Promise<void> {
    await this.findByLabel(label, ":not(input)").click({ delay: 700 });
  }

  /** Presses keys of the calculator or the number pad: "200000 ± Next". */
  async pressKeys(keys: string): Promise<void> {
    for (const label of toSpokenKeyLabels(keys)) {
      await this.findByLabel(label, "[role=button]").click({ force: true });
    }
  }

  /** Focuses a number field and presses `keys`. The pad stays open. */
  async enterNumber(fieldLabel: string | RegExp, keys: string): Promise<void> {
    await this.findByLabel(fieldLabel, "input").focus();
    await this.pressKeys(keys);
  }

  async enterText(fieldLabel: string, text: string): Promise<void> {
    await this.findByLabel(fieldLabel, ":is(input,textarea)").fill(text);
  }

  /** Concurrent pages share the browser's clipboard, so each page reads text of its own. */
  async setClipboard(text: string): Promise<void> {
    await this.page.evaluate(
      `navigator.clipboard.readText = async () => ${JSON.stringify(text)}; 0`,
    );
  }

  /** Scrolls what is under the middle of the window; a negative distance scrolls up. */
  async scrollBy(distance: number): Promise<void> {
    const { width, height } = this.page.viewportSize() ?? { width: 0, height: 0 };
    await this.page.mouse.move(width / 2 - 40, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Chromium drops the change event when a render reads the scheme first, so this retries. */
  private async applyColorScheme(colorScheme: "light" | "dark"): Promise<void> {
    const { background } = colorScheme === "dark" ? DARK_COLORS : LIGHT_COLORS;
    const channels = [1, 3, 5].map((index) => parseInt(background.slice(index, index + 2), 16));
    const root = this.page.locator(`[data-testid=app-root][style*="rgb(${channels.join(", ")})"]`);
    for (let attempt = 0; attempt < MAX_SCHEME_ATTEMPTS; attempt++) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(SETTLE_MS);
      if ((await root.count()) > 0) return;
      await this.page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
      await this.page.waitForTimeout(SETTLE_MS);
    }
    throw new Error(`The app did not apply colorScheme "${colorScheme}"`);
  }

  /** A browser scrolls a clipped view to reveal a focused element. A phone cannot. */
  private async resetClippedViews(): Promise<void> {
    await this.page.evaluate(() => {
      for (const element of document.querySelectorAll("div")) {
        if (element.scrollTop > 0 && getComputedStyle(element).overflowY === "hidden")
          element.scrollTop = 0;
      }
    });
  }

  /** Writes the current state in both themes. */
  async capture(stateName: string): Promise<void> {
    await this.resetClippedViews();
    for (const colorScheme of ["light", "dark"] as const) {
      await this.applyColorScheme(colorScheme);
      await this.page.screenshot({ path: `${this.pathPrefix}-${stateName}-${colorScheme}.png` });
    }
  }
}
