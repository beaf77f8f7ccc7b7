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

const WALL_COLORS = { cream: '#f0e4c8', white: '#eef0ec', ochre: '#e3bd8d' };
const ROOF_COLORS = { red: '#b4533f', green: '#4d7c6f', blue: '#4f7196' };
const SEAM_COLOR = '#00000026';

function drawWalls(color: string): string {
  const windowPair = drawRow(
    2,
    42,
    drawShape('M0 0h30v28H0z', PALETTE.glass) +
      drawLine('M0 0h30v28H0zM15 0v28', PALETTE.paint, 2),
  );
  return [
    drawShape('M186 226h28l34 74h-96z', PALETTE.concrete),
    drawShape('M80 148h240v78H80z', color),
    drawShape('M80 148h240v7H80zM80 219h240v7H80z', SEAM_COLOR),
    drawShape('M187 170h26v56h-26z', PALETTE.steelShadow),
    drawGroup('translate(97 170)', windowPair),
    drawGroup('translate(231 170)', windowPair),
  ].join('');
}

function drawRoof(color: string): string {
  return (
    drawShape('M68 150l24-44h216l24 44z', color) +
    drawRow(22, 10, drawLine('M95 107v42', SEAM_COLOR, 1))
  );
}

function drawRoofSheet(transform: string, color: string): string {
  return drawGroup(
    transform,
    drawShape('M0 0q24-7 48-2v17q-24-5-48 2z', color),
    drawLine('M1 6q23-7 46-2M1 12q23-7 46-2', SEAM_COLOR, 1),
  );
}

function drawRubble(transform: string): string {
  return drawGroup(
    transform,
    drawRow(3, 31, drawShape('M0 0l5-8l12 2l2 8z', PALETTE.concrete)),
    drawRow(3, 27, drawShape('M16 9l3-6l9 1l1 6z', PALETTE.steel)),
  );
}

export const BUILDING_SCENES = {
  liftedRoof: () => [
    drawWalls(WALL_COLORS.cream),
    drawRoof(ROOF_COLORS.red),
    drawShape('M225 110h75v38h-75z', PALETTE.shadow),
    drawRow(4, 18, drawLine('M235 111v36', PALETTE.timber, 3)),
    drawLine('M226 122h73M226 137h73', PALETTE.timber, 2),
    drawRoofSheet('translate(216 112) rotate(-42)', ROOF_COLORS.red),
    drawRoofSheet('translate(284 114) rotate(-24)', ROOF_COLORS.red),
    drawRoofSheet('translate(280 238) rotate(9)', ROOF_COLORS.red),
  ],
  missingRoof: () => [
    drawWalls(WALL_COLORS.cream),
    drawRow(
      6,
      34,
      drawLine('M116 148l17-40l17 40M133 108v40', PALETTE.timber, 2.5),
    ),
    drawLine('M100 108h170l30 14M90 148h230', PALETTE.timber, 3),
    drawShape('M68 150l24-44h46l-12 20l9 24z', ROOF_COLORS.red),
    drawLine('M262 148q-4 34 12 22t8 30', PALETTE.shadow, 1.2),
    drawRoofSheet('translate(300 226) rotate(-52)', ROOF_COLORS.red),
    drawRoofSheet('translate(70 244) rotate(-6)', ROOF_COLORS.red),
    drawBarrier('translate(164 240)'),
  ],
  brokenWindows: () => [
    drawWalls(WALL_COLORS.cream),
    drawRoof(ROOF_COLORS.red),
    drawRow(
      2,
      42,
      drawShape(
        'M234 173l11 5l12-6l-4 11l6 11l-12-3l-11 6l3-12z',
        PALETTE.shadow,
      ),
    ),
    drawRow(
      5,
      17,
      drawShape('M230 236l6-6l3 8zM238 245l8-3l-2 6z', PALETTE.foam),
    ),
    drawLine('M268 256l52-9M298 251l14 8', PALETTE.timber, 3),
  ],
  treeOnBuilding: () => [
    drawWalls(WALL_COLORS.white),
    drawRoof(ROOF_COLORS.blue),
    drawShape('M262 150l22-22l34 22l-20 12z', PALETTE.shadow),
    drawLine('M240 151l44 22', PALETTE.steel, 3),
    drawTree('translate(356 228) rotate(-42) scale(1.15)'),
  ],
  crackedWall: () => [
    drawWalls(WALL_COLORS.ochre),
    drawRoof(ROOF_COLORS.green),
    drawLine(
      'M226 152l-6 16l7 12l-6 16l12 12l-3 17M233 208l20-3l12 10l16-3M312 153l-5 20l7 18l-9 20l5 14',
      PALETTE.shadow,
      1.8,
    ),
    drawRubble('translate(232 234)'),
  ],
  collapsedBuilding: () => [
    drawShape(
      'M80 148h130l10 22l18 6l6 22l40 12l36-14v30H80z',
      WALL_COLORS.ochre,
    ),
    drawRow(2, 44, drawShape('M98 170h30v28H98z', PALETTE.shadow)),
    drawLine('M196 152l-9 22l10 18l-7 32', PALETTE.shadow, 1.8),
    drawShape('M68 150l24-44h104l8 44z', ROOF_COLORS.green),
    drawLine('M198 112l92 108M206 148l110 74M262 222l34-70', PALETTE.timber, 4),
    drawRoofSheet(
      'translate(214 122) rotate(44) scale(1.7)',
      ROOF_COLORS.green,
    ),
    drawRoofSheet('translate(288 208) rotate(12)', ROOF_COLORS.green),
    drawRubble('translate(206 228) scale(1.5)'),
    drawBarrier('translate(100 244)'),
  ],
  floodedBuilding: () => [
    drawWalls(WALL_COLORS.white),
    drawRoof(ROOF_COLORS.green),
    drawShape('M80 200h240v14H80z', SEAM_COLOR),
    drawFloodwater(209),
    drawLine('M258 238l54-5M290 235l12-9', PALETTE.timber, 4),
  ],
  repairedBuilding: () => [
    drawWalls(WALL_COLORS.cream),
    drawRoof(ROOF_COLORS.red),
    drawLine(
      'M322 152l18 82M332 152l18 82M326 170h10M330 188h10M334 206h10M338 224h10',
      PALETTE.steel,
      2,
    ),
  ],
  fencedSite: () => [
    drawShape('M80 148h130v78H80z', WALL_COLORS.ochre),
    drawShape('M68 150l24-44h104l18 44z', ROOF_COLORS.green),
    drawShape('M210 218h110v8H210z', PALETTE.concrete),
    drawLine('M210 160l52 62M210 186l30 36', PALETTE.timber, 4),
    drawRow(31, 10, drawLine('M50 250v-46', PALETTE.paint, 1)),
    drawLine('M50 204h300v46H50z', PALETTE.paint, 2),
    drawBarrier('translate(164 252)'),
  ],
} satisfies Record<string, Scene>;
