import type { Config } from 'tailwindcss';

import { colors, radii } from './src/theme/tokens';

export default {
  content: {
    relative: true,
    files: ['./src/**/*.{ts,tsx}', './dev/{fakes,preview}/**/*.tsx'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
