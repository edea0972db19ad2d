import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildBowlRecord } from '../../dev/testing/builders';
import { openTab, pressButton, renderApp } from '../../dev/testing/renderApp';
import { formatWithDeviceOffset } from '../domain/dates';

async function openTodayFromCalendar() {
  const todayRecord = buildBowlRecord({
    shopId: 'senrigan',
    servedAt: formatWithDeviceOffset(Date.now()),
  });
  await renderApp({ records: [todayRecord, buildBowlRecord({ shopId: 'jiro-mita' })] });
  await openTab('Stats');
  await pressButton(/day, \w+ \d+: 1 bowl$/);
}

async function deleteTodayRecord() {
  await pressButton(/Senrigan/);
  await pressButton('Delete');
  const dialog = await screen.findByLabelText('Delete this bowl?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Delete' }));
}

it('lists only the bowls of the selected day', async () => {
  await openTodayFromCalendar();

  expect(await screen.findByText('Senrigan')).toBeOnTheScreen();
  expect(screen.queryByText('Mita Honten')).not.toBeOnTheScreen();
});

it('shows the empty state after the last bowl of the day is deleted', async () => {
  await openTodayFromCalendar();

  await deleteTodayRecord();

  expect(await screen.findByText('No bowls on this day')).toBeOnTheScreen();
});

it('returns to statistics that exclude the deleted bowl', async () => {
  await openTodayFromCalendar();
  await deleteTodayRecord();

  await pressButton('Back to the calendar');

  expect(await screen.findByText('0 bowls in 12 months')).toBeOnTheScreen();
});
