import {
  drawBarrier,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRow,
  drawShape,
  drawTree,
  PALETTE,
  type Scene,
} from './shapes';

function drawPole(transform: string): string {
  return drawGroup(
    transform,
    drawLine('M0 0v-150', PALETTE.steelShadow, 6),
    drawLine('M-26-138h52M-16-138l16 18l16-18', PALETTE.steelShadow, 3),
    drawRow(2, 46, drawEllipse(-23, -143, 3, 5, PALETTE.paint)),
  );
}

export const UTILITY_SCENES = {
  leaningPole: () => [
    drawPole('translate(100 204) scale(0.75)'),
    drawEllipse(222, 241, 22, 6, PALETTE.earthShadow),
    drawPole('translate(222 240) rotate(25)'),
    drawLine(
      'M0 104q45 10 83-7q90 56 179 4M117 97q90 78 186 23q2 130 44 118t40 18M262 101q-4 150 40 146',
      PALETTE.shadow,
      1.2,
    ),
    drawBarrier('translate(84 244)'),
  ],
  substation: () => [
    drawShape('M76 214h240l16 24H60z', PALETTE.concrete),
    drawLine('M110 214V104h170v110M110 118h170', PALETTE.steelShadow, 3),
    drawShape('M150 160h90v60h-90z', PALETTE.steel),
    drawRow(8, 10, drawLine('M160 170v42', PALETTE.steelShadow, 3)),
    drawRow(
      3,
      28,
      drawLine(
        'M167 119v40M162 143h10M162 149h10M162 155h10',
        PALETTE.earthShadow,
        2,
      ),
    ),
    drawRow(19, 10, drawLine('M68 238v-44', PALETTE.paint, 1)),
    drawLine('M68 194h180l40 36l38-20v28H68', PALETTE.paint, 2),
    drawShape('M112 222l13-22l13 22z', PALETTE.warning),
    drawLine('M126 208l-4 6h6l-4 6', PALETTE.shadow, 1.2),
    drawTree('translate(376 238) rotate(-74) scale(0.9)'),
  ],
  leakingTank: () => [
    drawEllipse(270, 242, 68, 11, PALETTE.water),
    drawLine('M172 140l-14 98M238 140l14 98', PALETTE.steelShadow, 5),
    drawLine(
      'M172 142l73 46h-80l73-46M165 188l87 48M245 188l-38 36l-49 12',
      PALETTE.steelShadow,
      2,
    ),
    drawShape('M162 80h86v62h-86z', PALETTE.concrete),
    drawShape('M157 81l48-20l48 20z', PALETTE.steelShadow),
    drawLine('M163 96h84M163 111h84M163 126h84', PALETTE.steel, 1.5),
    drawLine('M248 126q38 8 44 114', PALETTE.water, 5),
    drawLine('M248 126q30 14 34 112M250 125q46 4 52 100', PALETTE.foam, 1.5),
  ],
  burstMain: () => [
    drawEllipse(220, 232, 140, 34, PALETTE.earth),
    drawEllipse(222, 236, 118, 24, PALETTE.earthShadow),
    drawEllipse(226, 243, 96, 15, PALETTE.water),
    drawLine('M116 230l112-4M256 220l72 12', PALETTE.steel, 15),
    drawLine('M170 218v20M296 217l-3 20', PALETTE.steelShadow, 5),
    drawShape('M234 226q-4-80-34-104q44-46 88 0q-34 24-38 102z', PALETTE.foam),
    drawLine('M241 220q0-70-16-100M244 220q2-70 20-98', PALETTE.glass, 2),
    drawRow(2, 104, drawEllipse(192, 142, 3, 5, PALETTE.foam)),
    drawBarrier('translate(36 252)'),
  ],
  repairedPole: () => [
    drawPole('translate(100 204) scale(0.75)'),
    drawEllipse(250, 241, 22, 6, PALETTE.earth),
    drawPole('translate(250 240)'),
    drawLine(
      'M0 104q45 10 83-7q70 20 144 0M117 97q80 26 156 0q70 22 127 6',
      PALETTE.shadow,
      1.2,
    ),
  ],
  repairedMain: () => [
    drawEllipse(220, 232, 140, 34, PALETTE.earth),
    drawLine('M116 230h212', PALETTE.steel, 15),
    drawLine('M190 230h70', PALETTE.glass, 15),
    drawRow(2, 84, drawLine('M183 219v22', PALETTE.steelShadow, 6)),
  ],
} satisfies Record<string, Scene>;
