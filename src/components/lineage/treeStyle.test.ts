import { MAX_FONT_SCALE } from '../../theme/typography';
import { getMaxLabelFontScale } from './treeStyle';

it.each([
  [280, 1],
  [360, 1.25],
  [768, MAX_FONT_SCALE],
])('limits the label font scale in a %i dp window to %d', (windowWidth, expectedScale) => {
  expect(getMaxLabelFontScale(windowWidth)).toBe(expectedScale);
});
