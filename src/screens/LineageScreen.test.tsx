import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildBowlRecord } from '../../dev/testing/builders';
import { openTab, pressButton, renderApp } from '../../dev/testing/renderApp';

async function renderLineage(visitedShopIds: string[] = []) {
  await renderApp({ records: visitedShopIds.map((shopId) => buildBowlRecord({ shopId })) });
  await openTab('Lineage');
  await screen.findByText('Origin');
}

it('shows all 94 shops as not visited for an empty log', async () => {
  await renderLineage();

  expect(screen.getAllByLabelText(/, not visited$/)).toHaveLength(94);
});

it('offers to log a bowl when the log is empty', async () => {
  await renderLineage();

  expect(screen.getByRole('button', { name: 'Log a bowl' })).toBeOnTheScreen();
});

it('marks only the shop that has a record as visited', async () => {
  await renderLineage(['jiro-kannai']);

  expect(screen.getByLabelText(/, visited$/)).toHaveAccessibleName('Yokohama Kannai, visited');
});

it('counts direct and inspired shops separately', async () => {
  await renderLineage(['jiro-mita', 'jiro-mita', 'jiro-kannai', 'senrigan']);

  expect(screen.getByText('Direct 2/46')).toBeOnTheScreen();
  expect(screen.getByText('Inspired 1/48')).toBeOnTheScreen();
});

it('counts the visited shops of each lineage', async () => {
  await renderLineage(['jiro-kannai', 'jiro-kameido']);

  expect(screen.getByLabelText('Kannai line, 2 of 5 visited')).toBeOnTheScreen();
});

it('names the parent of a shop for screen readers', async () => {
  await renderLineage();

  expect(screen.getByHintText('Descends from Shonan Fujisawa')).toHaveTextContent('Koshigaya');
});

it('opens Shop Detail from a node', async () => {
  await renderLineage();

  await pressButton('Kameido, not visited');

  expect(await screen.findByRole('heading', { name: 'Kameido' })).toBeOnTheScreen();
});

it.each([true, false])('sets scrollEnabled to the screen reader state %s', async (isEnabled) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);

  await renderLineage();

  await waitFor(() =>
    expect(screen.getByTestId('pan-zoom-viewport')).toHaveProp('scrollEnabled', isEnabled),
  );
});
