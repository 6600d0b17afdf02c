import dayjs from "dayjs";
import { type ChangeEvent, createElement, type ReactElement } from "react";
import { View } from "react-native";

import type { DatePickerProps, Device, HtmlViewProps } from "@/core/device/device";
import type { PickTextFileOptions, PickTextFileResult } from "@/core/files/file-gateway";
import { useMeasuredWidth } from "@/shared/components/use-measured-width";

/** An iframe ignores the viewport tag, so the stand-in zooms the document to the same effect. */
function BrowserHtmlView({ html, label, onLoad }: HtmlViewProps): ReactElement {
  const [width, handleLayout] = useMeasuredWidth();
  const viewportWidth = Number(/content="width=(\d+)"/.exec(html)?.[1]);
  return createElement(
    View,
    { style: { flex: 1 }, onLayout: handleLayout },
    width !== null &&
      createElement("iframe", {
        title: label,
        sandbox: "",
        srcDoc: `${html}<style>html { zoom: ${width / viewportWidth} }</style>`,
        onLoad,
        style: { flex: 1, border: 0, colorScheme: "light" },
      }),
  );
}

function BrowserDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  return createElement("input", {
    type: "date",
    "aria-label": "Date",
    value: dayjs(value).format("YYYY-MM-DD"),
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) =>
      target.value && onChange(dayjs(target.value).toDate()),
    style: { font: "17px sans-serif", padding: 12 },
  });
}

async function pickTextFile({ maxBytes }: PickTextFileOptions): Promise<PickTextFileResult> {
  const input = document.createElement("input");
  input.type = "file";
  const file = await new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
  if (file === undefined) return { status: "cancelled" };
  if (file.size > maxBytes) return { status: "tooLarge", fileName: file.name };
  return { status: "picked", fileName: file.name, text: await file.text() };
}

/** Stands in for the parts of a phone that the screenshot browser lacks. A share sends nothing. */
export const browserDevice: Device = {
  files: { sharePdf: async () => {}, shareTextFile: async () => {}, pickTextFile },
  applyTheme: () => {},
  HtmlView: BrowserHtmlView,
  DatePicker: BrowserDatePicker,
};
