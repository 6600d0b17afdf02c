import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ decimalSeparator: ".", regionCode: "US" }]),
}));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-font", () => ({ loadAsync: jest.fn(async () => {}), isLoaded: () => true }));

jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(async () => {}),
  hideAsync: jest.fn(async () => {}),
}));

jest.mock("expo-navigation-bar", () => ({ NavigationBar: () => null }));

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: "light" },
}));

jest.mock("expo-audio", () => {
  const player = { seekTo: jest.fn(async () => {}), play: jest.fn() };
  return { setAudioModeAsync: jest.fn(async () => {}), createAudioPlayer: () => player };
});

jest.mock("expo-clipboard", () => {
  let clipboardText = "";
  return {
    getStringAsync: async () => clipboardText,
    setStringAsync: async (text) => {
      clipboardText = text;
      return true;
    },
  };
});

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

jest.mock("expo-network", () => ({
  useNetworkState: jest.requireActual("./network-state").useNetworkState,
}));

// Without fixed sizes FlashList measures every row as 0 high and renders them all.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 48 }),
}));

// The bottom sheet looks for a native node that Jest lacks. Every other warning still prints.
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!String(parts[0]).includes("scrollable node handle")) printWarning(...parts);
};

// These components update from a timer, which can fire between two steps of a test.
const TIMER_DRIVEN_COMPONENTS = [
  "Sheet",
  "BottomTabView",
  "ToastHost",
  "VirtualizedList",
  "ForwardRef(FlashList)",
];
const printError = console.error;
console.error = (...parts) => {
  const isExpected =
    String(parts[0]).includes("not wrapped in act") && TIMER_DRIVEN_COMPONENTS.includes(parts[1]);
  if (!isExpected) printError(...parts);
};
