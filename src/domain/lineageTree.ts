import {
  getShop,
  type Lineage,
  LINEAGES,
  ORIGIN_SHOP_ID,
  type Shop,
  type ShopKind,
  SHOPS,
} from './catalog';
import { sumBy } from './sumBy';

/** A line is `visited` when it leads to a visited shop, and `absent` when it leads to no shop. */
export type LineState = 'visited' | 'unvisited' | 'absent';

export type TreeSide = 'left' | 'right';

export interface TreeNode {
  shop: Shop;
  isVisited: boolean;
}

export interface TreeRow extends TreeNode {
  /** One line per level, outermost first, passing this row on its way to later rows. */
  passingLines: LineState[];
  parentLine: LineState;
  childLine: LineState;
}

export interface TreeBranch {
  lineage: Lineage;
  /** In depth-first order. */
  rows: TreeRow[];
  visitedCount: number;
}

export interface TreeSection extends Record<TreeSide, TreeBranch[]> {
  shopCount: number;
  visitedCount: number;
}

export interface LineageTree extends Record<ShopKind, TreeSection> {
  origin: TreeNode;
}

interface Subtree extends TreeNode {
  children: Subtree[];
}

function countVisited(nodes: TreeNode[]): number {
  return nodes.filter((node) => node.isVisited).length;
}

function buildSubtree(root: TreeNode, nodes: TreeNode[]): Subtree {
  const children = nodes.filter(({ shop }) => shop.parentShopId === root.shop.id);
  return { ...root, children: children.map((child) => buildSubtree(child, nodes)) };
}

function containsVisit(subtree: Subtree): boolean {
  return subtree.isVisited || subtree.children.some(containsVisit);
}

function getLineState(destinations: Subtree[]): LineState {
  if (destinations.length === 0) return 'absent';
  return destinations.some(containsVisit) ? 'visited' : 'unvisited';
}

function listRows(siblings: Subtree[], ancestorLines: LineState[]): TreeRow[] {
  return siblings.flatMap((subtree, index) => {
    const { children, ...node } = subtree;
    const passingLines = [...ancestorLines, getLineState(siblings.slice(index + 1))];
    const parentLine = getLineState([subtree]);
    const childLine = getLineState(children);
    return [{ ...node, passingLines, parentLine, childLine }, ...listRows(children, passingLines)];
  });
}

function buildBranch(lineage: Lineage, sectionNodes: TreeNode[]): TreeBranch {
  const nodes = sectionNodes.filter(({ shop }) => shop.lineageId === lineage.id);
  const roots = nodes
    .filter((node) => !nodes.some(({ shop }) => shop.id === node.shop.parentShopId))
    .map((root) => buildSubtree(root, nodes));
  return { lineage, rows: listRows(roots, []), visitedCount: countVisited(nodes) };
}

/** Counts the header of each branch as a row. */
function countRows(branches: TreeBranch[]): number {
  return sumBy(branches, (branch) => branch.rows.length + 1);
}

/** Adds each branch, longest first, to the top of the shorter side. */
function balanceBranches(branches: TreeBranch[]): Record<TreeSide, TreeBranch[]> {
  const left: TreeBranch[] = [];
  const right: TreeBranch[] = [];
  const longestFirst = [...branches].sort(
    (first, second) => second.rows.length - first.rows.length,
  );
  for (const branch of longestFirst) {
    const shorterSide = countRows(left) < countRows(right) ? left : right;
    shorterSide.unshift(branch);
  }
  return { left, right };
}

function buildSection(kind: ShopKind, allNodes: TreeNode[]): TreeSection {
  const nodes = allNodes.filter(({ shop }) => shop.kind === kind);
  const branchNodes = nodes.filter(({ shop }) => shop.id !== ORIGIN_SHOP_ID);
  const branches = LINEAGES.map((lineage) => buildBranch(lineage, branchNodes));
  return {
    ...balanceBranches(branches.filter((branch) => branch.rows.length > 0)),
    shopCount: nodes.length,
    visitedCount: countVisited(nodes),
  };
}

export function buildLineageTree(visitedShopIds: ReadonlySet<string>): LineageTree {
  const nodes = SHOPS.map((shop) => ({ shop, isVisited: visitedShopIds.has(shop.id) }));
  return {
    origin: { shop: getShop(ORIGIN_SHOP_ID), isVisited: visitedShopIds.has(ORIGIN_SHOP_ID) },
    direct: buildSection('direct', nodes),
    inspired: buildSection('inspired', nodes),
  };
}
