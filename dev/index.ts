import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/app/app";
import { nativeDevice } from "@/core/device/native-device";

import { browserDevice } from "./stand-ins/browser-device";
import { createFakeAdSlot, parseAdBehavior } from "./stand-ins/fake-ad-slot";

const isBrowser = Platform.OS === "web";
const adBehavior = isBrowser
  ? new URLSearchParams(window.location.search).get("ad")
  : process.env.EXPO_PUBLIC_FAKE_AD;
const adSlot = createFakeAdSlot(parseAdBehavior(adBehavior));
const device = isBrowser ? browserDevice : nativeDevice;

registerRootComponent(() => createElement(App, { adSlot, device }));
