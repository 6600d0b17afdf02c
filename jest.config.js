const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@tamagui",
  "@shopify/flash-list",
  "@gorhom",
  "d3-",
  "internmap",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // Worklets need these libraries' sources, which Metro uses too, not their CommonJS builds.
      "^(@gorhom/bottom-sheet|react-native-reorderable-list)$": "<rootDir>/node_modules/$1/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    modulePathIgnorePatterns: ["<rootDir>/output/"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/native-mocks.ts"],
  };
}

// Screen tests (.tsx) run on both platforms. Logic tests (.ts) are platform-independent and run once.
module.exports = {
  projects: [
    createProject("ios", ["**/*.test.ts", "**/*.test.tsx"]),
    createProject("android", ["**/*.test.tsx"]),
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
};
