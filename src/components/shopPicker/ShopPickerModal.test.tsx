import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildBowlRecord } from '../../../dev/testing/builders';
import { openEditor } from '../../../dev/testing/editor';
import { pressButton, pressControl } from '../../../dev/testing/renderApp';
import { getShop } from '../../domain/catalog';

async function openPicker(options?: Parameters<typeof openEditor>[0]) {
  const context = await openEditor(options);
  await pressButton('Shop: Choose a shop');
  return context;
}

function getFirstShopRow() {
  return within(screen.getByLabelText('Choose a shop')).getAllByRole('button', { name: /, / })[0];
}

it('lists a recent shop first, with its number of bowls', async () => {
  await openPicker({ records: [buildBowlRecord({ shopId: 'senrigan' })] });

  await screen.findByText('Recent');

  expect(getFirstShopRow()).toHaveTextContent(/^Senrigan.*1 bowl$/);
});

it('says so when no shop matches', async () => {
  await openPicker();

  fireEvent.changeText(screen.getByRole('searchbox'), 'spaghetti');

  expect(await screen.findByText('No matching shops')).toBeOnTheScreen();
});

it('sorts by distance with "Near me"', async () => {
  const { locationProvider } = await openPicker();
  jest.spyOn(locationProvider, 'requestPermission').mockResolvedValue(true);
  jest.spyOn(locationProvider, 'getCurrentPosition').mockResolvedValue(getShop('senrigan'));

  await pressControl('checkbox', 'Near me');

  await screen.findByText('Nearest first');
  expect(getFirstShopRow()).toHaveTextContent(/^Senrigan.*0\.0 km$/);
});

it('links to the system settings when location is denied', async () => {
  const { linkOpener } = await openPicker();
  const openSystemSettings = jest.spyOn(linkOpener, 'openSystemSettings');

  await pressControl('checkbox', 'Near me');
  await pressButton('Open Settings');

  expect(screen.getByLabelText('Near me')).not.toBeChecked();
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('keeps the list when the position is unavailable', async () => {
  const { locationProvider } = await openPicker();
  jest.spyOn(locationProvider, 'requestPermission').mockResolvedValue(true);

  await pressControl('checkbox', 'Near me');

  expect(await screen.findByText('Couldn’t find your location.')).toBeOnTheScreen();
  expect(getFirstShopRow()).toHaveTextContent(/^Mita Honten/);
});
