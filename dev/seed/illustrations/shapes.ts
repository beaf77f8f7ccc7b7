/** Returns SVG fragments, from back to front. */
export type Scene = () => string[];

export const PALETTE = {
  sky: '#b9d6ea',
  cloud: '#e9f1f7',
  bush: '#7fa58a',
  grass: '#9dba78',
  leaf: '#4f8a5b',
  leafShadow: '#3c7049',
  timber: '#7a5a40',
  earth: '#b5683f',
  earthShadow: '#7e4429',
  water: '#7fa6b3',
  foam: '#dcebf0',
  concrete: '#cfd2d0',
  asphalt: '#5d6570',
  steel: '#93a1ad',
  steelShadow: '#667582',
  glass: '#86b4d1',
  shadow: '#2f3944',
  paint: '#f8f6ef',
  warning: '#f5b82e',
};

export function drawShape(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function drawLine(
  pathData: string,
  color: string,
  width: number,
): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawGroup(transform: string, ...fragments: string[]): string {
  return `<g transform="${transform}">${fragments.join('')}</g>`;
}

/** Draws `copyCount` copies of `fragment`, each `stepX` to the right of the last. */
export function drawRow(
  copyCount: number,
  stepX: number,
  fragment: string,
): string {
  return Array.from({ length: copyCount }, (_, index) =>
    drawGroup(`translate(${index * stepX})`, fragment),
  ).join('');
}

function drawCloud(transform: string): string {
  return drawGroup(
    transform,
    drawShape(
      'M0 0a11 11 0 0 1 9-16a18 18 0 0 1 33-7a14 14 0 0 1 21 9a7 7 0 0 1 2 14z',
      PALETTE.cloud,
    ),
  );
}

function drawPalm(transform: string): string {
  const fronds = [-170, -125, -75, -25, 20, 150].map(angle =>
    drawGroup(
      `translate(9 -78) rotate(${angle})`,
      drawShape('M0 0q18-13 36 5q-19-5-36-5z', PALETTE.leafShadow),
    ),
  );
  return drawGroup(
    transform,
    drawLine('M0 0q0-45 9-78', PALETTE.timber, 4),
    ...fronds,
  );
}

/** The background of every scene. The horizon is at y = 180. */
export function drawLandscape(): string {
  return [
    drawShape('M0 0h400v300H0z', PALETTE.sky),
    drawCloud('translate(40 56)'),
    drawCloud('translate(180 36) scale(0.6)'),
    drawCloud('translate(290 66) scale(1.3)'),
    drawRow(8, 58, drawEllipse(0, 180, 36, 18, PALETTE.bush)),
    drawRow(5, 93, drawEllipse(24, 176, 22, 24, PALETTE.bush)),
    drawShape('M0 180h400v120H0z', PALETTE.grass),
    drawPalm('translate(26 198)'),
    drawPalm('translate(368 190) scale(0.75)'),
  ].join('');
}

/** An uprooted tree. Before `transform`, it is upright with its roots at the origin. */
export function drawTree(transform: string): string {
  return drawGroup(
    transform,
    drawLine('M0 0v-85', PALETTE.timber, 11),
    drawLine('M0-50l-22-32M0-58l24-28', PALETTE.timber, 5),
    drawEllipse(-22, -96, 23, 20, PALETTE.leafShadow),
    drawEllipse(0, -116, 29, 24, PALETTE.leafShadow),
    drawEllipse(22, -100, 23, 20, PALETTE.leaf),
    drawEllipse(0, -100, 20, 18, PALETTE.leaf),
    drawEllipse(0, 2, 21, 8, PALETTE.earthShadow),
    drawLine('M-12 6l-7 10M0 8v12M12 6l8 9', PALETTE.timber, 2),
  );
}

/** Covers the canvas from `surfaceY` down. */
export function drawFloodwater(surfaceY: number): string {
  return drawGroup(
    `translate(0 ${surfaceY})`,
    drawShape('M0 0q50-4 100 0t100 0t100 0t100 0v150H0z', PALETTE.water),
    drawRow(5, 86, drawLine('M14 16q8-3 16 0t16 0', PALETTE.foam, 1)),
    drawRow(4, 108, drawLine('M44 42q11-4 22 0t22 0', PALETTE.foam, 1.4)),
    drawRow(3, 146, drawLine('M12 74q15-5 30 0t30 0', PALETTE.foam, 1.8)),
  );
}

export function drawBarrier(transform: string): string {
  return drawGroup(
    transform,
    drawRow(2, 56, drawLine('M2 30l6-28l6 28', PALETTE.paint, 2.5)),
    drawShape('M0 0h72v11H0z', PALETTE.warning),
    drawRow(4, 17, drawShape('M3 11l7-11h8l-7 11z', PALETTE.shadow)),
  );
}
