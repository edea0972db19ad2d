import { screen } from '@testing-library/react-native';

import { buildBowlRecord, buildPhoto } from '../../dev/testing/builders';
import {
  enterText,
  getOption,
  openEditor,
  openEditorFromRecord,
  pressOption,
  saveBowl,
  selectShop,
} from '../../dev/testing/editor';

const PREFILL_MESSAGE = 'Filled in from your last bowl here';
const order = { menuName: 'Small pork', priceYen: 900, firm: true, callGarlic: 'more' } as const;
const lastBowl = buildBowlRecord({
  ...order,
  score: 5,
  note: 'Long queue',
  photos: [buildPhoto()],
});

it('fills in ticket, requests and call from the last bowl at the chosen shop', async () => {
  await openEditor({ records: [lastBowl] });

  await selectShop('Mita Honten');

  await screen.findByText(PREFILL_MESSAGE);
  expect(screen.getByLabelText('Menu')).toHaveDisplayValue('Small pork');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('900');
  expect(screen.getByLabelText('Firm')).toBeChecked();
  expect(getOption('Garlic', 'More')).toBeChecked();
});

it('leaves changed fields alone, also one that was changed back to its default', async () => {
  const context = await openEditor({ records: [lastBowl] });
  enterText('Menu', 'Tsukemen');
  pressOption('Garlic', 'Normal');
  pressOption('Garlic', 'None');

  await selectShop('Mita Honten');
  await screen.findByText(PREFILL_MESSAGE);

  const [record] = await saveBowl(context);
  expect(record).toMatchObject({ ...order, menuName: 'Tsukemen', callGarlic: 'none' });
});

it('restores the defaults when an unvisited shop replaces a visited one', async () => {
  await openEditor({ records: [lastBowl] });
  await selectShop('Mita Honten');
  await screen.findByText(PREFILL_MESSAGE);

  await selectShop('Senrigan');

  expect(await screen.findByDisplayValue('Ramen')).toBeOnTheScreen();
  expect(getOption('Garlic', 'None')).toBeChecked();
});

it('copies the order but no rating, note or photo through "Log again"', async () => {
  const context = await openEditorFromRecord(lastBowl, 'Log again');

  expect(await saveBowl(context)).toMatchObject([
    { ...order, shopId: 'jiro-mita', score: null, note: '', photos: [] },
    { id: lastBowl.id },
  ]);
});

it('changes only the shop of a saved record', async () => {
  const record = buildBowlRecord({ shopId: 'senrigan' });
  const context = await openEditorFromRecord(record, 'Edit', { records: [lastBowl] });

  await selectShop('Mita Honten');

  expect(await saveBowl(context)).toContainEqual({
    ...record,
    shopId: 'jiro-mita',
    updatedAt: expect.any(String),
  });
});
