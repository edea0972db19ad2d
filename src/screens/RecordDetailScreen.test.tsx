import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildBowlRecord, buildPhoto } from '../../dev/testing/builders';
import { pressButton, renderApp } from '../../dev/testing/renderApp';
import { listRecords } from '../db/recordRepository';
import type { BowlRecord } from '../domain/bowlRecord';
import { RECORDS_QUERY_KEY } from '../hooks/useRecords';
import * as photoFiles from '../services/photos/photoFiles';

async function openRecord(overrides: Partial<BowlRecord> = {}) {
  const context = await renderApp({ records: [buildBowlRecord(overrides)] });
  await pressButton(/May 6/);
  await screen.findByRole('button', { name: 'Edit' });
  return context;
}

async function answerDeleteDialog(buttonName: string) {
  await pressButton('Delete');
  const dialog = within(screen.getByLabelText('Delete this bowl?'));
  fireEvent.press(dialog.getByRole('button', { name: buttonName }));
}

it('describes the signboard in the interface language', async () => {
  await openRecord({ callGarlic: 'extraMore', callFat: 'normal', firm: true });

  expect(
    screen.getByRole('img', { name: 'Signboard: Extra more garlic · Fat · Firm' }),
  ).toBeOnTheScreen();
});

it.each([
  ['the time as logged', { servedAt: '2024-05-06T23:30:00-10:00' }, 'Mon, May 6, 2024 · 23:30'],
  ['the price', { priceYen: 1050 }, '¥1,050'],
  ['a price of zero', { priceYen: 0 }, '¥0'],
  ['a rating in words', { emulsion: 5 }, 'Heavily emulsified'],
  ['the variance', { variance: 'above' }, 'Above par'],
  ['the note', { note: 'Thick pork' }, 'Thick pork'],
] as const)('shows %s', async (_description, overrides, expectedText) => {
  await openRecord(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shares the signboard as a 1080 px PNG', async () => {
  const { sharedFiles } = await openRecord();

  await pressButton('Share signboard');

  await waitFor(() =>
    expect(sharedFiles).toEqual([
      { fileUri: 'file:///cache/capture-1080.png', mimeType: 'image/png' },
    ]),
  );
});

it('reports a failed share', async () => {
  const { shareSheet } = await openRecord();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('No share target'));

  await pressButton('Share signboard');

  expect(await screen.findByText(/Couldn’t share the signboard/)).toBeOnTheScreen();
});

it('steps through the photos in the viewer', async () => {
  await openRecord({ photos: [buildPhoto(), buildPhoto()] });
  await pressButton('Photo 1 of 2');

  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('returns to an updated Home after a confirmed delete', async () => {
  await openRecord();

  await answerDeleteDialog('Delete');

  expect(await screen.findByText('No bowls yet')).toBeOnTheScreen();
});

it('keeps showing the bowl when the log refreshes before its photos are deleted', async () => {
  const { database } = await openRecord({ photos: [buildPhoto()] });
  jest.spyOn(photoFiles, 'deleteUnusedPhotos').mockReturnValueOnce(new Promise(() => undefined));
  await answerDeleteDialog('Delete');
  await waitFor(async () => expect(await listRecords(database, { limit: 1 })).toEqual([]));

  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  await client.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY] });
  await screen.findByText('No bowls yet', { includeHiddenElements: true });

  expect(screen.getByText('Share signboard')).toBeOnTheScreen();
});

it('keeps the bowl after a cancelled delete', async () => {
  await openRecord();

  await answerDeleteDialog('Cancel');
  await pressButton('Back');

  expect(await screen.findByText('1 bowl')).toBeOnTheScreen();
});

it('reports a failed delete', async () => {
  const context = await openRecord();
  await (await context.openSqlConnection()).execAsync('PRAGMA query_only = ON');

  await answerDeleteDialog('Delete');

  expect(await screen.findByText(/Couldn’t delete the bowl/)).toBeOnTheScreen();
});
