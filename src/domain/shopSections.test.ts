import { getShop } from './catalog';
import { searchShops } from './shopSearch';
import { listShopSections } from './shopSections';

const criteria = { query: '', recentShops: [getShop('senrigan')], position: null };

it('lists recent, direct and inspired shops for a blank query', () => {
  const sections = listShopSections({ ...criteria, query: '　' });

  expect(sections.map(({ id, shops }) => [id, shops.length])).toEqual([
    ['recent', 1],
    ['direct', 46],
    ['inspired', 48],
  ]);
});

it('omits an empty section', () => {
  const sections = listShopSections({ ...criteria, recentShops: [] });

  expect(sections.map(({ id }) => id)).toEqual(['direct', 'inspired']);
});

it('keeps the order of the search results in one section', () => {
  expect(listShopSections({ ...criteria, query: '京都' })).toEqual([
    { id: 'matches', shops: searchShops('京都') },
  ]);
});

it('sorts the search results by distance when there is a position', () => {
  const position = getShop('jiro-kannai');

  const [{ shops }] = listShopSections({ ...criteria, query: 'jiro', position });

  expect(shops[0].id).toBe('jiro-kannai');
  expect(shops).toHaveLength(searchShops('jiro').length);
});
