import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { emptyAdSlot } from "@/core/ads/ad-slot";
import { nativeDevice } from "@/core/device/native-device";

registerRootComponent(() => createElement(App, { adSlot: emptyAdSlot, device: nativeDevice }));
