export const BADGE_KINDS = ['bowls', 'finishedSoup', 'pilgrimage'] as const;

export type BadgeKind = (typeof BADGE_KINDS)[number];

export const BADGE_THRESHOLDS: Record<BadgeKind, readonly number[]> = {
  bowls: [1, 10, 50, 100],
  finishedSoup: [1, 10, 30],
  pilgrimage: [10, 23, 46],
};

export interface Badge {
  id: string;
  kind: BadgeKind;
  threshold: number;
  /** At most `threshold`. */
  progressCount: number;
  /** The `servedAt` of the record that reached `threshold`. */
  earnedAt: string | null;
}

/** `servedAtsByKind` holds the `servedAt` of each record that counts for a kind, oldest first. */
export function deriveBadges(servedAtsByKind: Record<BadgeKind, string[]>): Badge[] {
  return BADGE_KINDS.flatMap((kind) =>
    BADGE_THRESHOLDS[kind].map((threshold) => ({
      id: `${kind}-${threshold}`,
      kind,
      threshold,
      progressCount: Math.min(servedAtsByKind[kind].length, threshold),
      earnedAt: servedAtsByKind[kind][threshold - 1] ?? null,
    })),
  );
}

export function isBadgeEarned(badge: Badge): boolean {
  return badge.earnedAt !== null;
}

export function listNewlyEarnedBadges(previousBadges: Badge[], currentBadges: Badge[]): Badge[] {
  const previousIds = new Set(previousBadges.filter(isBadgeEarned).map((badge) => badge.id));
  return currentBadges.filter((badge) => isBadgeEarned(badge) && !previousIds.has(badge.id));
}

/** Returns the next bowl badge's threshold or, after the last badge, the next hundred. */
export function getNextBowlMilestone(bowlCount: number): number {
  const nextThreshold = BADGE_THRESHOLDS.bowls.find((threshold) => threshold > bowlCount);
  return nextThreshold ?? (Math.floor(bowlCount / 100) + 1) * 100;
}
