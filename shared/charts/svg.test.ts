import { renderSvgElement, renderSvgText } from "./svg";

test("text content cannot open an element", () => {
  expect(renderSvgText("<b> & c", { x: 0, y: 0, color: "red" })).toContain(
    ">&#60;b&#62; &#38; c</text>",
  );
});

test("an attribute value cannot close its quotes", () => {
  expect(renderSvgElement("g", { id: 'a"b' })).toBe('<g id="a&#34;b"></g>');
});

test("numeric attributes have at most two decimals", () => {
  expect(renderSvgElement("circle", { cx: 1 / 3, cy: 1e-9 })).toBe(
    '<circle cx="0.33" cy="0"></circle>',
  );
});
