import { fireEvent, screen } from '@testing-library/react-native';

import { buildBowlRecord } from '../../dev/testing/builders';
import { openTab, pressButton, pressControl, renderApp } from '../../dev/testing/renderApp';
import type { BowlRecord } from '../domain/bowlRecord';
import { getShop } from '../domain/catalog';

async function openShopDetail(shopId: string, records: BowlRecord[] = []) {
  const { nameEn, address } = getShop(shopId);
  const context = await renderApp({ records });
  await openTab('Map');
  fireEvent.changeText(await screen.findByLabelText('Search shops'), nameEn);
  await pressControl('link', new RegExp(nameEn));
  await screen.findByText(address);
  return context;
}

it('shows the name, lineage, kind and area', async () => {
  await openShopDetail('jiro-meguro');

  expect(screen.getByRole('heading', { name: 'Ramen Jiro Meguro' })).toBeOnTheScreen();
  expect(screen.getByText('Meguro line')).toBeOnTheScreen();
  expect(screen.getByText('Direct')).toBeOnTheScreen();
  expect(screen.getByText('Meguro, Tokyo')).toBeOnTheScreen();
});

it('shows the opening-status notice', async () => {
  await openShopDetail('jiro-meguro');

  expect(
    screen.getByText("Check the shop's own announcements for opening status"),
  ).toBeOnTheScreen();
});

it('shows an empty state for a shop without records', async () => {
  await openShopDetail('jiro-meguro');

  expect(await screen.findByText('No bowls here yet')).toBeOnTheScreen();
});

it('counts an unscored bowl as a visit but excludes it from the average', async () => {
  await openShopDetail('jiro-mita', [
    buildBowlRecord({ score: 5 }),
    buildBowlRecord({ score: 4 }),
    buildBowlRecord({ score: null }),
  ]);

  expect(screen.UNSAFE_getByProps({ label: 'Visits' }).props.value).toBe('3');
  expect(screen.getByText('4.5')).toBeOnTheScreen();
});

it('shows the rank among all visited shops', async () => {
  await openShopDetail('jiro-mita', [
    buildBowlRecord({ score: 4 }),
    buildBowlRecord({ score: 4 }),
    buildBowlRecord({ shopId: 'senrigan', score: 5 }),
    buildBowlRecord({ shopId: 'senrigan', score: 5 }),
  ]);

  expect(screen.getByText('Ozeki')).toBeOnTheScreen();
});

it('does not rank a shop with one record', async () => {
  await openShopDetail('jiro-mita', [buildBowlRecord({ score: 5 })]);

  expect(screen.getByText('Not ranked')).toBeOnTheScreen();
});

it('tallies the variance of this shop by weekday', async () => {
  await openShopDetail('jiro-mita', [
    buildBowlRecord({ variance: 'above' }),
    buildBowlRecord({ variance: 'below' }),
    buildBowlRecord({ variance: 'below', shopId: 'senrigan' }),
  ]);

  expect(await screen.findByLabelText('Mon: 1 above par, 0 normal, 1 below par')).toBeOnTheScreen();
});

it('lists only the records of this shop', async () => {
  await openShopDetail('jiro-mita', [
    buildBowlRecord({ menuName: 'Double pork' }),
    buildBowlRecord({ menuName: 'Hiyashi', shopId: 'senrigan' }),
  ]);

  expect(await screen.findByText(/Double pork/)).toBeOnTheScreen();
  expect(screen.queryByText(/Hiyashi/)).not.toBeOnTheScreen();
});

it('opens the social account', async () => {
  const { linkOpener } = await openShopDetail('jiro-sengawa');
  const openUrl = jest.spyOn(linkOpener, 'openUrl');

  await pressButton('Open social account');

  expect(openUrl).toHaveBeenCalledWith(getShop('jiro-sengawa').socialUrl);
});

it('shows an error when the social account cannot be opened', async () => {
  const { linkOpener } = await openShopDetail('jiro-sengawa');
  jest.spyOn(linkOpener, 'openUrl').mockRejectedValue(new Error('No handler'));

  await pressButton('Open social account');

  expect(await screen.findByText('Couldn’t open the account. Try again.')).toBeOnTheScreen();
});

it('disables the social button when socialUrl is null', async () => {
  await openShopDetail('jiro-mita');

  expect(screen.getByRole('button', { name: 'Open social account' })).toBeDisabled();
  expect(screen.getByText('No account listed')).toBeOnTheScreen();
});
