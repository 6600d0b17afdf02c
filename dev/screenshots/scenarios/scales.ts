import { WIDEST_FORMAT, type Scenario } from "@/dev/screenshots/app-driver";

const CUSTOM_SCALES = [
  { name: "Site 1:250", kind: "ratio", ratio: 250 },
  { name: "Survey", kind: "unitPair", drawLen: 1, drawUnit: "in", realLen: 80, realUnit: "ft" },
  { name: "Waterworks masterplan, sheet 2", kind: "ratio", ratio: 123456.789 },
].map((scale, index) => ({ ...scale, id: `scale-${index}`, createdAt: "2027-01-10T09:30:00Z" }));

const MANY_SCALES = Array.from({ length: 200 }, (_, index) => ({
  ...CUSTOM_SCALES[0],
  id: `scale-${index}`,
  name: `Block ${index + 1} floor plan`,
  ratio: 60 + index,
}));

export const scenarios: Scenario[] = [
  {
    name: "scales-length",
    async run(app) {
      await app.tap("Scales");
      await app.capture("1-empty");
      await app.enterNumber("Drawing length", "40");
      await app.capture("2-pad");
      await app.pressKeys("Done");
      await app.capture("3-solved");
      await app.tap("Scale");
      await app.capture("4-picker");
      await app.tap(`1/4" = 1'-0"`);
      await app.enterNumber("Drawing length", "Clear");
      await app.tap("Inches");
      await app.pressKeys("3 5/8");
      await app.capture("5-imperial-pad");
      await app.tap("Swap direction");
      await app.enterNumber("Real length", "12 feet 6 inches + 3 feet 4 1/2");
      await app.capture("6-sum");
      await app.pressKeys("Done");
      await app.capture("7-reverse");
      await app.enterNumber("Real length", "− 20");
      await app.capture("8-error");
      await app.pressKeys("Clear 70 Done");
      await app.tap("Scale", `1" = 20'`, "Swap direction");
      await app.capture("9-engineering");
    },
  },
  {
    name: "scales-modes",
    adBehavior: "failure",
    async run(app) {
      await app.tap("Scales", "Area");
      await app.capture("1-area-empty");
      await app.enterNumber("Width", "40 − 50 Next 60");
      await app.capture("2-area-error");
      await app.enterNumber("Width", "40 Done");
      await app.capture("3-area");
      await app.tap("Find scale");
      await app.capture("4-find-empty");
      await app.enterNumber("Measured length", "0 Next 5");
      await app.capture("5-find-error");
      await app.enterNumber("Measured length", "50 Done");
      await app.capture("6-find-exact");
      await app.enterNumber("Measured length", "47 Done");
      await app.capture("7-find-reduced");
      await app.tap("Save as custom scale");
      await app.enterNumber("Drawing length", "94 Next 23.5 Next 61 Next 112 Next 38");
      await app.capture("8-series");
      await app.pressKeys("Done");
      await app.tap("Area");
      await app.enterNumber("Width", "94 Next 61 Done");
      await app.scrollBy(2000);
      await app.capture("9-recent");
    },
  },
  {
    name: "scales-custom",
    documents: { "custom-scales": CUSTOM_SCALES },
    async run(app) {
      await app.tap("Scales", "New custom scale");
      await app.capture("1-empty");
      await app.enterText("Name", "survey");
      await app.tap("Save");
      await app.capture("2-errors");
      await app.enterText("Name", "Ground floor");
      await app.enterNumber("Ratio 1 to", "75");
      await app.capture("3-ratio");
      await app.pressKeys("Done");
      await app.tap("Close");
      await app.capture("4-discard");
      await app.tap("Cancel", "Save", "Scale", "Edit Survey");
      await app.capture("5-edit-pair");
      await app.enterNumber("Real side", "90");
      await app.capture("6-pair-pad");
      await app.pressKeys("Done");
      await app.tap("Save", "Scale", "Delete Site 1:250");
      await app.capture("7-deleted");
    },
  },
  {
    name: "scales-many",
    documents: { "custom-scales": MANY_SCALES },
    async run(app) {
      await app.tap("Scales", "Scale");
      await app.capture("1-picker");
      await app.tap("Show more");
      await app.capture("2-more");
      await app.enterText("Search custom scales", "block 20");
      await app.capture("3-search");
      await app.enterText("Search custom scales", "roof");
      await app.capture("4-no-match");
    },
  },
  {
    name: "scales-widest",
    settings: WIDEST_FORMAT,
    documents: { "custom-scales": CUSTOM_SCALES },
    async run(app) {
      await app.tap("Scales", "Scale", CUSTOM_SCALES[2].name);
      await app.enterNumber("Drawing length", "798765.4321 Done");
      await app.capture("1-length");
      await app.tap("Scale", `1 1/2" = 1'-0"`, "Swap direction");
      await app.capture("2-reverse");
      await app.tap("Area");
      await app.enterNumber("Width", "98765.4321 Next 123456.789 Done");
      await app.capture("3-area");
    },
  },
];
