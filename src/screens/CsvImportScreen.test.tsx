import { screen } from '@testing-library/react-native';

import { PARTLY_INVALID_CSV, SEMICOLON_CSV } from '../../dev/testing/csvFiles';
import { openTab, pressButton, renderApp } from '../../dev/testing/renderApp';
import { listAllRecords } from '../../dev/testing/storeRecords';
import { stubPickedFile } from '../../dev/testing/stubPickedFile';

async function openFile(content: string) {
  const context = await renderApp();
  stubPickedFile(context, content, 'bowls.csv');
  await openTab('Settings');
  await pressButton(/Import CSV/);
  await pressButton('Choose a file');
  return context;
}

async function chooseShopForUnknownName() {
  await pressButton('Choose shop for 富士丸');
  await pressButton(/Mita Honten/);
  await screen.findByRole('button', { name: 'Import 2 bowls' });
}

it('stores nothing until the user confirms the preview', async () => {
  const context = await openFile(SEMICOLON_CSV);

  await screen.findByRole('button', { name: 'Import 3 bowls' });

  expect(await listAllRecords(context)).toEqual([]);
});

it('shows the number, cell and accepted values of a rejected row', async () => {
  await openFile('Date,Shop,Garlic\n2024-05-03,Meguro,lots');

  expect(await screen.findByText('Row 2')).toBeOnTheScreen();
  expect(screen.getByText('Garlic: lots')).toBeOnTheScreen();
  expect(screen.getByText('Use one of these: None / Normal / More / Extra more')).toBeOnTheScreen();
});

it('renders only the visible part of thousands of rejected rows', async () => {
  await openFile(`Date,Shop\n${'3/4/2024,Meguro\n'.repeat(3_000)}`);

  await screen.findByLabelText('Rejected rows: 3,000');

  expect(screen.getAllByText(/^Row \d+$/).length).toBeLessThan(50);
});

it('skips the rows of a name again when its shop is cleared', async () => {
  await openFile(PARTLY_INVALID_CSV);
  await chooseShopForUnknownName();

  await pressButton('Skip 富士丸');

  expect(await screen.findByRole('button', { name: 'Import 1 bowl' })).toBeOnTheScreen();
});

it('keeps the chosen shops for a corrected file', async () => {
  const context = await openFile(PARTLY_INVALID_CSV);
  await chooseShopForUnknownName();
  stubPickedFile(context, PARTLY_INVALID_CSV.replace('6/5/2024', '2024-06-05'), 'bowls.csv');

  await pressButton('Choose another file');

  expect(await screen.findByRole('button', { name: 'Import 3 bowls' })).toBeOnTheScreen();
});

it('asks before Back discards the chosen shops', async () => {
  await openFile(PARTLY_INVALID_CSV);
  await chooseShopForUnknownName();

  await pressButton('Back');

  expect(await screen.findByText('Leave without importing?')).toBeOnTheScreen();
});

it('names the cause when the file is refused', async () => {
  await openFile('Name,Phone\nTaro,123');

  expect(await screen.findByText(/No header row names both a date and a shop/)).toBeOnTheScreen();
});

it('returns to the preview when the import fails', async () => {
  const context = await openFile(SEMICOLON_CSV);
  jest
    .spyOn(await context.openSqlConnection(), 'runAsync')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Import 3 bowls');

  expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Import 3 bowls' })).toBeOnTheScreen();
});
