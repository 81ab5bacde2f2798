import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { renderAsync } from '@resvg/resvg-js';

const IMAGE_WIDTH_PX = 1600;
const FONT_DIRECTORY = path.resolve(__dirname, '../../node_modules/@expo-google-fonts/archivo');
const FONT_FILES = ['600SemiBold/Archivo_600SemiBold.ttf', '800ExtraBold/Archivo_800ExtraBold.ttf'];

export type DiagramName =
  | 'air-handler-layout'
  | 'chiller-test-points'
  | 'condensate-trap'
  | 'isolator-as-shipped'
  | 'isolator-in-service'
  | 'panel-clearance'
  | 'pump-suction'
  | 'reheat-piping'
  | 'vav-inlet';

/** Returns the PNG bytes of `diagrams/{name}.svg`. */
export async function renderDiagram(name: DiagramName): Promise<Buffer> {
  const svg = await readFile(path.join(__dirname, 'diagrams', `${name}.svg`), 'utf8');
  const image = await renderAsync(svg, {
    background: 'white',
    fitTo: { mode: 'width', value: IMAGE_WIDTH_PX },
    font: {
      loadSystemFonts: false,
      fontFiles: FONT_FILES.map((file) => path.join(FONT_DIRECTORY, file)),
    },
  });
  return image.asPng();
}
