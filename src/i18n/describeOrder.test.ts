import { BOWL_DEFAULTS } from '../domain/bowlRecord';
import { createI18n } from './createI18n';
import { describeOrder, listOrderLines } from './describeOrder';

const { t } = createI18n('en');

it('allows a line break only after a separator', () => {
  const description = describeOrder({ ...BOWL_DEFAULTS, callFat: 'more', lessOil: true }, t);

  expect(description.split(' ')).toEqual(['More\u00a0fat\u00a0·', 'Less\u00a0oil']);
});

it('lists the requests on their own line', () => {
  const lines = listOrderLines({ ...BOWL_DEFAULTS, callGarlic: 'normal', firm: true }, t);

  expect(lines).toEqual(['Garlic', 'Firm']);
});

it('omits the second line without requests', () => {
  expect(listOrderLines({ ...BOWL_DEFAULTS, callGarlic: 'normal' }, t)).toEqual(['Garlic']);
});
