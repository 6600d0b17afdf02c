interface Position {
  readonly x: number;
  readonly y: number;
}

function readAttribute(svg: string, elementId: string, name: string): string {
  const match = new RegExp(`id="${elementId}"[^>]* ${name}="([^"]*)"`).exec(svg);
  if (match === null) throw new Error(`Element ${elementId} has no attribute ${name}`);
  return match[1];
}

/** Returns the centers of a scatter plot's points. */
export function readPointPositions(svg: string): Position[] {
  const scale = Number(/[\d.]+/.exec(readAttribute(svg, "points", "transform"))?.[0]);
  return [...readAttribute(svg, "points", "d").matchAll(/M([^ ]+) ([^h]+)/g)].map((match) => ({
    x: Number(match[1]) * scale,
    y: Number(match[2]) * scale,
  }));
}

export function readLineEnds(svg: string): Position[] {
  return ["1", "2"].map((end) => ({
    x: Number(readAttribute(svg, "fitted-line", `x${end}`)),
    y: Number(readAttribute(svg, "fitted-line", `y${end}`)),
  }));
}

/** Returns the largest distance from a point of a scatter plot to the drawn line segment. */
export function getMaxDistanceToLine(svg: string): number {
  const [start, end] = readLineEnds(svg);
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const distances = readPointPositions(svg).map(({ x, y }) => {
    const projection = ((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy);
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.hypot(start.x + fraction * dx - x, start.y + fraction * dy - y);
  });
  return Math.max(...distances);
}
