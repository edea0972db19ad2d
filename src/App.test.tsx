import { render, screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../dev/fakes/createFakeDependencies';
import { buildBowlRecord, buildPhoto } from '../dev/testing/builders';
import { pressButton, renderApp } from '../dev/testing/renderApp';
import { createContextWithRecords } from '../dev/testing/storeRecords';
import { App } from './App';

it('opens a fresh install at the unofficial-app notice', async () => {
  render(<App dependencies={createFakeDependencies()} />);

  expect(await screen.findByText(/unofficial fan app/)).toBeOnTheScreen();
});

it('shows onboarding on the first launch only', async () => {
  const dependencies = createFakeDependencies();
  render(<App dependencies={dependencies} />);
  await pressButton('Continue');
  await screen.findByText('No bowls yet');
  screen.unmount();

  render(<App dependencies={dependencies} />);

  expect(await screen.findByText('No bowls yet')).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  const dependencies = createFakeDependencies();
  await (await dependencies.openSqlConnection()).execAsync('PRAGMA user_version = 999');

  render(<App dependencies={dependencies} />);

  expect(await screen.findByText('Update the app to open your log')).toBeOnTheScreen();
});

it('starts after Retry when the database failed to open', async () => {
  const dependencies = createFakeDependencies();
  jest.spyOn(dependencies, 'openSqlConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App dependencies={dependencies} />);
  await screen.findByText('Couldn’t open your log');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('recovers from a render error through Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const context = await createContextWithRecords([buildBowlRecord({ photos: [buildPhoto()] })]);
  const getImageSource = jest.spyOn(context.fileSystem, 'getImageSource').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  await renderApp({ context });
  await screen.findByText('Something went wrong');
  getImageSource.mockRestore();
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('May 2024')).toBeOnTheScreen();
});
