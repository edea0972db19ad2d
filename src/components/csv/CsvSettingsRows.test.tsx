import { screen } from '@testing-library/react-native';

import { buildBowlRecord } from '../../../dev/testing/builders';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';

async function startExport(shareFile: () => Promise<void>) {
  await renderApp({ records: [buildBowlRecord()], overrides: { shareSheet: { shareFile } } });
  await openTab('Settings');
  await pressButton(/Export CSV/);
}

it('shows progress in the row and disables it while the share sheet is open', async () => {
  let closeShareSheet = () => {};
  const shareResult = new Promise<void>((resolve) => (closeShareSheet = resolve));

  await startExport(() => shareResult);

  expect(await screen.findByRole('button', { name: /Exporting… 100%/ })).toBeDisabled();
  closeShareSheet();
});

it('reports a failed export', async () => {
  await startExport(() => Promise.reject(new Error('No activity handles the share intent')));

  expect(await screen.findByText('Couldn’t export the file. Try again.')).toBeOnTheScreen();
});
