import sharp from 'sharp';
import { BUILDING_SCENES } from './building-scenes';
import { drawLandscape } from './shapes';
import { TRANSPORT_SCENES } from './transport-scenes';
import { UTILITY_SCENES } from './utility-scenes';

const SCENES = { ...BUILDING_SCENES, ...TRANSPORT_SCENES, ...UTILITY_SCENES };
export type SceneName = keyof typeof SCENES;

export const FRAMINGS = ['wide', 'closeUp'] as const;
type Framing = (typeof FRAMINGS)[number];

/** Scenes are drawn on a 400 × 300 canvas, with the damage right of centre. */
const VIEW_BOXES: Record<Framing, string> = {
  wide: '0 0 400 300',
  closeUp: '130 75 240 180',
};

export const ILLUSTRATION_SIZE = { width: 1200, height: 900 };

export interface Illustration {
  sceneName: SceneName;
  framing: Framing;
}

/** Resolves with a JPEG file. */
export type IllustrationRenderer = (
  illustration: Illustration,
) => Promise<Buffer>;

export function renderJpeg({
  sceneName,
  framing,
}: Illustration): Promise<Buffer> {
  const { width, height } = ILLUSTRATION_SIZE;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="${VIEW_BOXES[framing]}" stroke-linecap="round" stroke-linejoin="round">
      ${drawLandscape()}${SCENES[sceneName]().join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** The returned function renders each illustration once. */
export function createIllustrationRenderer(): IllustrationRenderer {
  const jpegsByKey = new Map<string, Promise<Buffer>>();
  return illustration => {
    const key = `${illustration.sceneName}/${illustration.framing}`;
    const jpeg = jpegsByKey.get(key) ?? renderJpeg(illustration);
    jpegsByKey.set(key, jpeg);
    return jpeg;
  };
}
