import sharp from 'sharp';

import { colors } from '../src/theme/tokens';

const ICON_SIZE_PX = 1024;

/** A bowl with a check mark under a heap of vegetables, on a 100 × 100 grid. */
function drawLogo(scale: number): string {
  return `
    <mask id="logo">
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
         stroke-linecap="round" stroke-linejoin="round">
        <path fill="white" d="M22 48c-1-6 3-10 7-11 0-6 4-9 8-10 1-7 6-12 13-12s12 5 13 12c4 1 8 4 8 10 4 1 8 5 7 11z"/>
        <path fill="none" stroke="black" stroke-width="2.4"
              d="M46 27l6-4M39 36l7 2M54 33l7 3M31 43l5-2M49 43l5-3M63 43l6-1"/>
        <path fill="white" d="M14 52h72c0 14-9 24-21 28v5H35v-5C23 76 14 66 14 52z"/>
        <path fill="none" stroke="black" stroke-width="5" d="M39 66l8 8 15-14"/>
      </g>
    </mask>
    <rect width="100" height="100" fill="${colors.onSignboard}" mask="url(#logo)"/>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${colors.signboard}"/>`;
}

async function writeIcon(fileName: string, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
                    width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">${content}</svg>`;
  await sharp(Buffer.from(svg)).png().toFile(`assets/${fileName}`);
}

void Promise.all([
  writeIcon('icon.png', drawBackground(0) + drawLogo(0.92)),
  // Android masks an adaptive icon down to its central 61%.
  writeIcon('adaptive-icon.png', drawLogo(0.62)),
  writeIcon('splash-icon.png', drawBackground(24) + drawLogo(0.92)),
]);
