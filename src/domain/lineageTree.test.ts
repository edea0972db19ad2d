import { SHOPS } from './catalog';
import { buildLineageTree, type LineageTree, type TreeBranch } from './lineageTree';

function listBranches({ direct, inspired }: LineageTree) {
  return [...direct.left, ...direct.right, ...inspired.left, ...inspired.right];
}

function listShopIds(branches: TreeBranch[]) {
  return branches.flatMap((branch) => branch.rows.map((row) => row.shop.id));
}

function buildKannaiBranch(visitedShopIds: string[] = []) {
  const tree = buildLineageTree(new Set(visitedShopIds));
  return listBranches(tree).find((branch) => branch.lineage.id === 'kannai')!;
}

it('contains every shop exactly once', () => {
  const tree = buildLineageTree(new Set());

  const shopIds = [tree.origin.shop.id, ...listShopIds(listBranches(tree))];

  expect(shopIds.sort()).toEqual(SHOPS.map((shop) => shop.id).sort());
});

it('lists each child after its parent, one level deeper', () => {
  const { rows } = buildKannaiBranch();

  expect(rows.map((row) => [row.shop.id, row.passingLines.length])).toEqual([
    ['jiro-kannai', 1],
    ['jiro-kameido', 2],
    ['jiro-fujisawa', 2],
    ['jiro-koshigaya', 3],
    ['jiro-kawagoe', 2],
  ]);
});

it('does not mark the ancestors of a visited shop as visited', () => {
  const { rows } = buildKannaiBranch(['jiro-koshigaya']);

  expect(rows.filter((row) => row.isVisited).map((row) => row.shop.id)).toEqual(['jiro-koshigaya']);
});

it('marks the lines on the path to a visited shop', () => {
  const { rows } = buildKannaiBranch(['jiro-koshigaya']);

  expect(rows).toMatchObject([
    { parentLine: 'visited', childLine: 'visited', passingLines: ['absent'] },
    { parentLine: 'unvisited', childLine: 'absent', passingLines: ['absent', 'visited'] },
    { parentLine: 'visited', childLine: 'visited', passingLines: ['absent', 'unvisited'] },
    { parentLine: 'visited', childLine: 'absent', passingLines: ['absent', 'unvisited', 'absent'] },
    { parentLine: 'unvisited', childLine: 'absent', passingLines: ['absent', 'absent'] },
  ]);
});

it('counts the origin as a direct shop', () => {
  const { direct } = buildLineageTree(new Set(['jiro-mita', 'senrigan']));

  expect(direct).toMatchObject({ visitedCount: 1, shopCount: 46 });
});

it('balances the direct sides to within one row, headers included', () => {
  const { left, right } = buildLineageTree(new Set()).direct;

  const leftRowCount = left.length + listShopIds(left).length;
  const rightRowCount = right.length + listShopIds(right).length;

  expect(Math.abs(leftRowCount - rightRowCount)).toBeLessThanOrEqual(1);
});

it('gives a lineage longer than all the others together its own side', () => {
  const { right } = buildLineageTree(new Set()).inspired;

  expect(right.map((branch) => branch.lineage.id)).toEqual(['independent']);
});
