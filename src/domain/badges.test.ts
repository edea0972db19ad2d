import { deriveBadges, getNextBowlMilestone, listNewlyEarnedBadges } from './badges';

function deriveBowlBadges(bowlCount: number, servedAt = '2024-05-06T11:40:00+09:00') {
  return deriveBadges({ bowls: Array(bowlCount).fill(servedAt), finishedSoup: [], pilgrimage: [] });
}

describe('listNewlyEarnedBadges', () => {
  it('returns only the badge whose threshold was just reached', () => {
    const badges = listNewlyEarnedBadges(deriveBowlBadges(9), deriveBowlBadges(10));

    expect(badges).toMatchObject([{ id: 'bowls-10' }]);
  });

  it('ignores an earned badge whose date changed', () => {
    const editedBadges = deriveBowlBadges(1, '2020-01-01T12:00:00+09:00');

    expect(listNewlyEarnedBadges(deriveBowlBadges(1), editedBadges)).toEqual([]);
  });

  it('ignores a lost badge', () => {
    expect(listNewlyEarnedBadges(deriveBowlBadges(10), deriveBowlBadges(9))).toEqual([]);
  });
});

describe('getNextBowlMilestone', () => {
  it.each([
    [0, 1],
    [10, 50],
    [99, 100],
    [100, 200],
    [1234, 1300],
  ])('after %d bowls returns %d', (bowlCount, expected) => {
    expect(getNextBowlMilestone(bowlCount)).toBe(expected);
  });
});
