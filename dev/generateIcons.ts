import sharp from 'sharp';

import { colors } from '../src/theme/tokens';

const ICON_SIZE_PX = 1024;

const NOODLES_PATH = [30, 39, 48].map((x) => `M${x} 17v14c0 7 3 7 3 12s-2 6-2 9`).join('');

/** Chopsticks lifting noodles from a bowl with a check mark, on a 100 × 100 grid. */
function drawLogo(scale: number): string {
  return `
    <mask id="logo">
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
         stroke-linecap="round" stroke-linejoin="round">
        <path fill="none" stroke="white" stroke-width="3" d="M17 23l67-9M17 29l67-4"/>
        <path fill="none" stroke="black" stroke-width="9.5" d="${NOODLES_PATH}"/>
        <path fill="none" stroke="white" stroke-width="5.5" d="${NOODLES_PATH}"/>
        <path fill="white" d="M59 49c0-7 5-12 11-12s11 5 11 12z"/>
        <path fill="none" stroke="black" stroke-width="2" d="M65 49c0-4 2-6 5-6s5 2 5 6"/>
        <path fill="black" d="M14 49h72v3H14z"/>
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
