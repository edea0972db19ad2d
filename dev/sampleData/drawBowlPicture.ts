import { createRandom, type Random } from './random';

export const PICTURE_SIZE = { width: 1200, height: 900 };

const COUNTER_COLORS = ['#961f18', '#5e4730', '#a8291d', '#2f3136'];
const SOUP_COLORS = ['#a5672c', '#c08d52', '#83491c'];
const SPROUT_COLORS = ['#f6edcb', '#e9dcab', '#fbf5dd', '#dccb92'];

/** Draws `count` shapes at random points of a disc, each with a random rotation. */
function scatterShapes(
  random: Random,
  { count, x, y, radius }: { count: number; x: number; y: number; radius: number },
  drawShape: () => string,
): string {
  return Array.from({ length: count }, () => {
    const distance = radius * Math.sqrt(random.nextFraction());
    const transform = `translate(${x} ${y}) rotate(${random.nextInteger(360)}) translate(${distance}) rotate(${random.nextInteger(360)})`;
    return `<g transform="${transform}">${drawShape()}</g>`;
  }).join('');
}

function drawPork(x: number, y: number, angle: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    <rect x="-128" y="-66" width="260" height="156" rx="70" fill="#000" opacity=".2"/>
    <rect x="-130" y="-80" width="260" height="156" rx="70" fill="#d9a882" stroke="#7a4521" stroke-width="14"/>
    <path d="M-92-18q80-52 180-4M-70 30q70-26 140 0" fill="none" stroke="#f2dabb" stroke-width="14" stroke-linecap="round"/>
  </g>`;
}

/** Returns an SVG illustration of a bowl from above, which stands in for a photo. */
export function drawBowlPicture(seed: number): string {
  const random = createRandom(`picture-${seed}`);
  const drawSprout = (): string =>
    `<path d="M-46 0q46 ${random.nextInteger(44) - 22} 92 0" fill="none" stroke="${random.pickItem(SPROUT_COLORS)}" stroke-width="13" stroke-linecap="round"/>`;
  const drawCabbage = (): string =>
    `<path d="M-36-18q34-20 68 0l-6 38q-28 10-56-4z" fill="${random.pickItem(['#a8c96a', '#c3d98a'])}"/>`;
  const drawDisc = (color: string, radius: number): string =>
    `<circle r="${radius + random.nextInteger(radius)}" fill="${color}"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE.width}" height="${PICTURE_SIZE.height}">
    <rect width="100%" height="100%" fill="${COUNTER_COLORS[seed % COUNTER_COLORS.length]}"/>
    <circle cx="626" cy="478" r="420" fill="#000" opacity=".3"/>
    <circle cx="600" cy="450" r="420" fill="#f3eee4"/>
    <circle cx="600" cy="450" r="396" fill="none" stroke="#3f6b8f" stroke-width="12" stroke-dasharray="30 14"/>
    <circle cx="600" cy="450" r="370" fill="${random.pickItem(SOUP_COLORS)}"/>
    ${scatterShapes(random, { count: 140, x: 600, y: 450, radius: 350 }, () => drawDisc('#ffe7b055', 6))}
    <circle cx="612" cy="402" r="226" fill="#6b4a1c" opacity=".55"/>
    ${scatterShapes(random, { count: 240, x: 606, y: 390, radius: 215 }, drawSprout)}
    ${scatterShapes(random, { count: 16, x: 606, y: 390, radius: 190 }, drawCabbage)}
    ${scatterShapes(random, { count: 60, x: 606, y: 390, radius: 150 }, drawSprout)}
    ${scatterShapes(random, { count: 30, x: 606, y: 370, radius: 58 }, () => drawDisc(random.pickItem(['#d9a45f', '#e8c48c']), 10))}
    ${drawPork(410, 590, 48)}${drawPork(560, 690, 8)}
    ${scatterShapes(random, { count: 110, x: 796, y: 630, radius: 62 }, () => drawDisc(random.pickItem(['#f4e08a', '#e6cb66']), 6))}
  </svg>`;
}
