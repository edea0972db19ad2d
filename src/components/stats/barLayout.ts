import { sumBy } from '../../domain/sumBy';

/** Keeps a single bowl visible beside a bar of hundreds. */
const MIN_SEGMENT_HEIGHT_DP = 3;
const SEGMENT_GAP_DP = 2;

export interface BarSegment {
  color: string;
  value: number;
}

interface BarLayout {
  height: number;
  rectangles: { color: string; y: number; height: number }[];
}

export function sumSegments(segments: BarSegment[]): number {
  return sumBy(segments, (segment) => segment.value);
}

/** Stacks the non-zero `segments` from the top. Gaps come out of the segments, not the total. */
export function layoutBar(segments: BarSegment[], heightPerUnit: number): BarLayout {
  const layout: BarLayout = { height: 0, rectangles: [] };
  for (const { color, value } of segments.filter((segment) => segment.value > 0)) {
    const height = Math.max(value * heightPerUnit - SEGMENT_GAP_DP, MIN_SEGMENT_HEIGHT_DP);
    layout.rectangles.push({ color, y: layout.height, height });
    layout.height += height + SEGMENT_GAP_DP;
  }
  return layout;
}
