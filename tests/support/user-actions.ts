import { act, fireEvent, screen } from "@testing-library/react-native";

import { toSpokenKeyLabels } from "@/dev/key-labels";

type Label = string | RegExp;

const CONTROL_ROLES = ["button", "tab", "radio", "switch"];

/** Lets pending promises, zero timers and the renders that they cause finish. */
export async function flushUpdates(): Promise<void> {
  await act(() => new Promise<void>((resolve) => setTimeout(resolve, 0)));
}

/** Returns the last visible match, so that a sheet or the pad takes precedence over the screen. */
function getLastByLabel(label: Label, kind: string, isMatch: (element) => boolean) {
  const element = screen.queryAllByLabelText(label).filter(isMatch).at(-1);
  if (element !== undefined) return element;
  const visibleLabels = screen
    .queryAllByLabelText(/./)
    .filter(isMatch)
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
  throw new Error(`No visible ${kind} has label ${label}. Visible: ${visibleLabels.join(" | ")}`);
}

export function getControl(label: Label) {
  return getLastByLabel(label, "control", ({ props }) =>
    CONTROL_ROLES.includes(props.accessibilityRole ?? props.role),
  );
}

export function getField(label: Label) {
  return getLastByLabel(label, "field", (element) => element.type === "TextInput");
}

export function getFigure(label: Label) {
  return getLastByLabel(label, "figure", ({ props }) => props.accessibilityRole === "text");
}

/** Taps each labelled button, key, tab, radio or switch in turn. */
export async function tap(...labels: Label[]): Promise<void> {
  for (const label of labels) {
    const control = getControl(label);
    // A key listens to a native gesture; its screen-reader activation runs the same handler.
    fireEvent(control, control.props.onAccessibilityTap ? "accessibilityTap" : "press");
    await flushUpdates();
  }
}

/** Presses keys of the calculator or the number pad: "2 + 3 × 4 =", "200000 ± Next". */
export async function pressKeys(keys: string): Promise<void> {
  await tap(...toSpokenKeyLabels(keys));
}

/** Focuses a number field and presses `keys`. The pad stays open. */
export async function enterNumber(fieldLabel: Label, keys: string): Promise<void> {
  fireEvent.press(getField(fieldLabel));
  await flushUpdates();
  await pressKeys(keys);
}

export async function enterText(fieldLabel: Label, text: string): Promise<void> {
  fireEvent.changeText(getField(fieldLabel), text);
  await flushUpdates();
}

/** Reports `width` to every visible chart, so that it draws. */
export async function layOutCharts(width = 358): Promise<void> {
  for (const chart of screen.queryAllByRole("image")) {
    fireEvent(chart, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height: 200 } } });
  }
  await flushUpdates();
}
