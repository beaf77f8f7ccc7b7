import {
  drawBarrier,
  drawFloodwater,
  drawGroup,
  drawLine,
  drawRow,
  drawShape,
  drawTree,
  PALETTE,
  type Scene,
} from './shapes';

function drawRoad(): string {
  return [
    drawShape('M176 180h48l166 120H10z', PALETTE.earth),
    drawShape('M184 180h32l134 120H50z', PALETTE.asphalt),
    drawLine('M200 184v7M200 202v12M200 230v18M200 268v28', PALETTE.paint, 2.5),
  ].join('');
}

function drawSpan(transform: string): string {
  return drawGroup(
    transform,
    drawShape('M0 0h134v12H0z', PALETTE.concrete),
    drawRow(8, 18, drawLine('M4 0v-14', PALETTE.steelShadow, 2)),
    drawLine('M2-14h130M2-7h130', PALETTE.steelShadow, 1.5),
  );
}

/** `middleSpanTransform` positions the span between the two piers. */
function drawBridge(middleSpanTransform: string): string {
  return [
    drawShape('M150 180h100l130 50H20z', PALETTE.water),
    drawRow(2, 146, drawShape('M119 170h16v60h-16z', PALETTE.steel)),
    drawShape('M0 170h34l46 60H0zM400 170h-34l-46 60h80z', PALETTE.earth),
    drawRow(2, 268, drawSpan('translate(0 160)')),
    drawSpan(middleSpanTransform),
    drawFloodwater(218),
  ].join('');
}

export const TRANSPORT_SCENES = {
  treeOnRoad: () => [
    drawRoad(),
    drawTree('translate(346 228) rotate(-82)'),
    drawBarrier('translate(214 254)'),
  ],
  floodedRoad: () => [
    drawRoad(),
    drawFloodwater(212),
    drawLine('M292 232v-84', PALETTE.steelShadow, 3),
    drawShape('M292 116l24 24l-24 24l-24-24z', PALETTE.warning),
    drawLine(
      'M280 136q4-4 8 0t8 0t8 0M280 145q4-4 8 0t8 0t8 0',
      PALETTE.shadow,
      2,
    ),
    drawRow(2, 130, drawLine('M130 224v-20', PALETTE.paint, 4)),
  ],
  roadWashout: () => [
    drawRoad(),
    drawShape(
      'M176 222l30-14l38 2l40-8l62 16l-6 30l-66 10l-44-10l-36-4z',
      PALETTE.earthShadow,
    ),
    drawShape('M200 236l40-10l50-4l52 10l-2 16l-66 10l-44-10z', PALETTE.water),
    drawShape(
      'M222 216l28 2l-6 16l-26-6zM268 232l24-4l6 12l-24 5z',
      PALETTE.asphalt,
    ),
    drawLine('M176 222l-18 6M194 244l-18 8l-16-2', PALETTE.shadow, 1.5),
    drawRow(2, 92, drawBarrier('translate(116 262)')),
  ],
  debrisAtBridge: () => [
    drawBridge('translate(134 160)'),
    drawTree('translate(200 226) rotate(82) scale(0.7)'),
    drawLine('M226 236l92-12M250 210l66 28', PALETTE.timber, 6),
  ],
  droppedSpan: () => [
    drawBridge('translate(134 160) rotate(27)'),
    drawLine('M214 222q12-6 24 0t24 0', PALETTE.foam, 3),
    drawBarrier('translate(286 138) scale(0.7)'),
  ],
  repairedRoad: () => [
    drawRoad(),
    drawRow(2, 220, drawLine('M90 248v-22', PALETTE.paint, 4)),
  ],
  repairedBridge: () => [drawBridge('translate(134 160)')],
} satisfies Record<string, Scene>;
