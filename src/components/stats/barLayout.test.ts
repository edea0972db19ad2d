import { layoutBar } from './barLayout';

function buildSegments(values: number[]) {
  return values.map((value, index) => ({ value, color: `color-${index}` }));
}

it('gives equal totals equal heights, whatever the segment count', () => {
  const stackedBar = layoutBar(buildSegments([1, 1, 1]), 20);
  const solidBar = layoutBar(buildSegments([3]), 20);

  expect(stackedBar.height).toBe(solidBar.height);
});

it('omits a segment whose value is 0', () => {
  const { rectangles } = layoutBar(buildSegments([0, 2]), 20);

  expect(rectangles).toMatchObject([{ color: 'color-1', y: 0 }]);
});

it('gives a very small segment a minimum height', () => {
  const { rectangles } = layoutBar(buildSegments([1]), 0.1);

  expect(rectangles).toMatchObject([{ height: 3 }]);
});
