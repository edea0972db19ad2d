import { screen } from '@testing-library/react-native';

import { createFakeContext } from '../../dev/fakes/createFakeDependencies';
import { buildBowlRecord } from '../../dev/testing/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../dev/testing/renderApp';
import type { BowlRecord } from '../domain/bowlRecord';
import { addMonths } from '../domain/calendar';
import { SHOPS } from '../domain/catalog';
import { getDeviceDate, getMonthOf } from '../domain/dates';

async function renderStats(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await openTab('Stats');
}

function buildRecordPair(overrides: Partial<BowlRecord>) {
  return [buildBowlRecord(overrides), buildBowlRecord(overrides)];
}

function buildPreviousMonthRecord() {
  const previousMonth = addMonths(getMonthOf(getDeviceDate(Date.now())), -1);
  return buildBowlRecord({ servedAt: `${previousMonth}-15T12:00:00+09:00` });
}

it('rounds the noodle estimate once, after summing', async () => {
  await renderStats({ records: buildRecordPair({ noodleAmount: 'more' }) });
  await screen.findByText('Noodles, estimated');

  expect(screen.getByText('0.9 kg')).toBeOnTheScreen();
});

it('totals the prices that were entered', async () => {
  await renderStats({ records: [...buildRecordPair({ priceYen: 950 }), buildBowlRecord()] });

  expect(await screen.findByText('¥1,900')).toBeOnTheScreen();
});

it('explains the two-record minimum when no shop is ranked', async () => {
  await renderStats({ records: [buildBowlRecord({ score: 5 })] });

  expect(await screen.findByText(/^Log 2 bowls at the same shop/)).toBeOnTheScreen();
});

it('shows the ranks after the fifth only on request', async () => {
  const records = SHOPS.slice(0, 6).flatMap(({ id }) => buildRecordPair({ shopId: id, score: 3 }));
  await renderStats({ records });
  await screen.findByRole('button', { name: /^Maegashira 1:/ });
  expect(screen.queryByRole('button', { name: /^Maegashira 2:/ })).not.toBeOnTheScreen();

  await pressButton('Show all 6 shops');

  expect(await screen.findByRole('button', { name: /^Maegashira 2:/ })).toBeOnTheScreen();
});

it('opens Shop Detail from a ranked shop', async () => {
  await renderStats({ records: buildRecordPair({ score: 5 }) });

  await pressButton('Yokozuna: Mita Honten, average score 5.0, 2 bowls');

  expect(await screen.findByRole('button', { name: 'Log here' })).toBeOnTheScreen();
});

it('shows the date of an earned badge', async () => {
  await renderStats({ records: [buildBowlRecord()] });

  expect(await screen.findByLabelText('First bowl, earned May 6, 2024')).toBeOnTheScreen();
});

it('shows the progress of an unearned badge', async () => {
  await renderStats({ records: [buildBowlRecord()] });

  expect(await screen.findByLabelText('23 direct shops, not earned, 1 of 23')).toBeOnTheScreen();
});

describe('weekday chart', () => {
  const records = [
    buildBowlRecord({ variance: 'below' }),
    ...buildRecordPair({ shopId: 'senrigan', variance: 'above' }),
  ];

  it('starts with the most visited shop', async () => {
    await renderStats({ records });

    expect(
      await screen.findByLabelText('Mon: 2 above par, 0 normal, 0 below par'),
    ).toBeOnTheScreen();
  });

  it('switches to the selected shop', async () => {
    await renderStats({ records });

    await pressButton('Shop: Senrigan');
    await pressControl('radio', /Mita Honten/);

    expect(
      await screen.findByLabelText('Mon: 0 above par, 0 normal, 1 below par'),
    ).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  it('shows the bowls of the previous month', async () => {
    await renderStats({ records: [buildPreviousMonthRecord()] });

    await pressButton('Previous month');

    expect(await screen.findByRole('button', { name: / 15: 1 bowl$/ })).toBeOnTheScreen();
  });

  it('stays on the current month when no other month has a record', async () => {
    await renderStats();

    expect(await screen.findByRole('button', { name: 'Previous month' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

it('charts the bowl count of each of the last twelve months', async () => {
  await renderStats({ records: [buildPreviousMonthRecord()] });

  const columns = await screen.findAllByLabelText(/^\w+ \d{4}: \d bowls?$/);

  expect(columns).toHaveLength(12);
  expect(columns.at(-2)).toHaveAccessibleName(/: 1 bowl$/);
});

it('recovers from a failed read through Retry', async () => {
  const context = await createFakeContext();
  const connection = await context.openSqlConnection();
  await connection.execAsync('ALTER TABLE records RENAME TO unavailable_records');
  await renderStats({ context });
  await screen.findByText('Couldn’t load this');
  await connection.execAsync('ALTER TABLE unavailable_records RENAME TO records');

  await pressButton('Retry');

  expect(await screen.findByText('0 of 10 earned')).toBeOnTheScreen();
});
