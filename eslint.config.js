const { readdirSync } = require("node:fs");

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer imports only the layers after it. */
const LAYERS = ["app", "features", "shared", "stores", "core", "config"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];
const PURE_DIRECTORIES = ["math", "format", "tables"];

const PARENT_IMPORT = { regex: "^\\.\\./", message: "Use the @/ alias for other directories." };
const IMPURE_IMPORT = {
  regex: "^(react|expo|zustand|@tamagui|@react-|@/stores/)",
  allowTypeImports: true,
  message: "Pure modules import nothing from React, React Native or a store.",
};

function createLayerPattern(layer) {
  const forbiddenLayers = ["dev", "tests", ...LAYERS.slice(0, LAYERS.indexOf(layer))];
  return {
    regex: `^@/(${forbiddenLayers.join("|")})/`,
    message: `Imports run one way: ${LAYERS.join(" → ")}.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [PARENT_IMPORT, ...patterns] }] },
  };
}

function restrictFeatureImports(feature) {
  const patterns = [
    createLayerPattern("features"),
    { regex: `^@/features/(?!${feature}/)`, message: "No feature imports another feature." },
  ];
  return [
    restrictImports([`features/${feature}/**`], patterns),
    restrictImports([`features/${feature}/services/**`], [...patterns, IMPURE_IMPORT]),
  ];
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "output/", "screenshots/", "ios/", "android/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    rules: {
      // TypeScript checks exports; these rules would parse every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  restrictImports(["index.ts"], [createLayerPattern("app")]),
  LAYERS.map((layer) => restrictImports([`${layer}/**`], [createLayerPattern(layer)])),
  restrictImports(
    PURE_DIRECTORIES.map((directory) => `shared/${directory}/**`),
    [createLayerPattern("shared"), IMPURE_IMPORT],
  ),
  readdirSync(`${__dirname}/features`).flatMap(restrictFeatureImports),
]);
