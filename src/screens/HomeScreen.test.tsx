import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeContext } from '../../dev/fakes/createFakeDependencies';
import { buildBowlRecord } from '../../dev/testing/builders';
import { pressButton, renderApp } from '../../dev/testing/renderApp';

async function searchBowls(query: string) {
  await pressButton('Search bowls');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

it('invites the first bowl when the log is empty', async () => {
  await renderApp();

  expect(await screen.findByText('No bowls yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log a bowl' })).toBeOnTheScreen();
});

it('follows a phone that is set to Japanese', async () => {
  await renderApp({ language: 'ja', records: [buildBowlRecord({ callGarlic: 'extraMore' })] });

  expect(await screen.findByText('ニンニクマシマシ')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '2024年5月' })).toBeOnTheScreen();
});

it('groups bowls under month headers with their counts', async () => {
  const dates = ['2024-05-06', '2024-05-20', '2024-04-01'];
  await renderApp({
    records: dates.map((date) => buildBowlRecord({ servedAt: `${date}T12:00:00+09:00` })),
  });

  const labels = await screen.findAllByText(/^\w+ 2024$|^\d bowls?$/);

  expect(labels.map((label) => label.props.children)).toEqual([
    'May 2024',
    '2 bowls',
    'April 2024',
    '1 bowl',
  ]);
});

it('summarizes direct shops and noodle weight', async () => {
  await renderApp({ records: [buildBowlRecord({ noodleAmount: 'more' })] });

  expect(await screen.findByText('1/46')).toBeOnTheScreen();
  expect(screen.getByText('0.5 kg')).toBeOnTheScreen();
});

it('narrows the list to the bowls that match a search', async () => {
  await renderApp({
    records: [buildBowlRecord({ note: 'Long queue' }), buildBowlRecord({ shopId: 'senrigan' })],
  });

  await searchBowls('queue');

  await waitFor(() => {
    expect(screen.getByText('Mita Honten')).toBeOnTheScreen();
    expect(screen.queryByText('Senrigan')).not.toBeOnTheScreen();
  });
});

it('says so when no bowl matches a search', async () => {
  await renderApp({ records: [buildBowlRecord()] });

  await searchBowls('udon');

  expect(await screen.findByText('No matching bowls')).toBeOnTheScreen();
});

it('recovers from a failed read through Retry', async () => {
  const context = await createFakeContext();
  const connection = await context.openSqlConnection();
  await connection.execAsync('ALTER TABLE records RENAME TO unavailable_records');
  await renderApp({ context });
  await screen.findByText('Couldn’t load this');
  await connection.execAsync('ALTER TABLE unavailable_records RENAME TO records');

  await pressButton('Retry');

  expect(await screen.findByText('No bowls yet')).toBeOnTheScreen();
});
