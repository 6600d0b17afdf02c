const { version } = require("./package.json");

const APPLICATION_ID = "app.quoin.calculator";

/** `root` is the path from the Expo project root to this directory; `dev/` is a second root. */
function createConfig(root) {
  return {
    name: "Quoin",
    slug: "quoin",
    version,
    platforms: ["ios", "android"],
    // Tablets rotate. `infoPlist` keeps iPhones upright, and the root navigator Android phones.
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: `${root}/assets/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: "1",
      supportsTablet: true,
      infoPlist: { UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"] },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${root}/assets/adaptive-foreground.png`,
        monochromeImage: `${root}/assets/adaptive-monochrome.png`,
        backgroundColor: "#0E6279",
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      ["expo-navigation-bar", { enforceContrast: false }],
      // The app is in English, and a mirrored keypad would be wrong in any language.
      ["expo-localization", { supportsRTL: false }],
      [
        "expo-audio",
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        "expo-splash-screen",
        {
          image: `${root}/assets/splash-light.png`,
          imageWidth: 160,
          backgroundColor: "#F3F7FA",
          dark: { image: `${root}/assets/splash-dark.png`, backgroundColor: "#070B12" },
        },
      ],
      [`${root}/plugins/with-database-size`, { megabytes: 64 }],
    ],
  };
}

module.exports = ({ projectRoot }) =>
  createConfig(require("node:path").relative(projectRoot, __dirname) || ".");
