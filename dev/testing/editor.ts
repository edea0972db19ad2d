import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { listRecords } from '../../src/db/recordRepository';
import type { StoredRecord } from '../../src/domain/bowlRecord';
import type { ServiceContext } from '../../src/services/serviceContext';
import { pressButton, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

/** Starts the app and opens an empty editor. */
export async function openEditor(options?: RenderOptions) {
  const context = await renderApp(options);
  await pressButton('Log a bowl');
  await screen.findByText('Save bowl');
  return context;
}

/** Starts the app and opens the editor through a button on the Record Detail of `record`. */
export async function openEditorFromRecord(
  record: StoredRecord,
  buttonName: 'Edit' | 'Log again',
  options?: RenderOptions,
) {
  const context = await renderApp({ ...options, records: [record, ...(options?.records ?? [])] });
  await pressButton(new RegExp(`· ${record.menuName}`));
  await pressButton(buttonName);
  await screen.findByText('Save bowl');
  return context;
}

export async function selectShop(shortName: string) {
  fireEvent.press(screen.getByLabelText(/^Shop: /));
  fireEvent.changeText(await screen.findByLabelText('Search shops'), shortName);
  fireEvent.press(await within(screen.getByLabelText('Choose a shop')).findByText(shortName));
  await waitFor(() => expect(screen.queryByLabelText('Search shops')).not.toBeOnTheScreen());
}

export function getOption(groupName: string, optionName: string) {
  return within(screen.getByLabelText(groupName)).getByRole('radio', { name: optionName });
}

export function pressOption(groupName: string, optionName: string) {
  fireEvent.press(getOption(groupName, optionName));
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses Save, waits for Record Detail and returns the stored records, newest first. */
export async function saveBowl({ database }: ServiceContext) {
  fireEvent.press(await screen.findByText('Save bowl'));
  await screen.findByText('Share signboard');
  return listRecords(database, { limit: 10 });
}
