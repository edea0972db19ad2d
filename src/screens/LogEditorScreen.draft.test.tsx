import { screen, waitFor } from '@testing-library/react-native';

import type { FakeContext } from '../../dev/fakes/createFakeDependencies';
import { buildBowlRecord } from '../../dev/testing/builders';
import {
  enterText,
  openEditor,
  openEditorFromRecord,
  pressOption,
  saveBowl,
} from '../../dev/testing/editor';
import { createPickedPhoto } from '../../dev/testing/pickedPhotos';
import { pressButton, renderApp } from '../../dev/testing/renderApp';
import { findDraft } from '../db/draftRepository';

async function restartWithDraft(context: FakeContext) {
  await waitFor(async () => expect(await findDraft(context.database)).not.toBeNull());
  screen.unmount();
  await renderApp({ context });
  await screen.findByText(/Pick up where you left off/);
}

describe('after the app is killed', () => {
  it('reopens the editor with the unsaved text', async () => {
    const context = await openEditor();
    enterText('Note', 'Long queue');

    await restartWithDraft(context);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long queue');
  });

  it('saves a resumed edit to the same record', async () => {
    const record = buildBowlRecord();
    const context = await openEditorFromRecord(record, 'Edit');
    pressOption('Garlic', 'More');

    await restartWithDraft(context);

    expect(await saveBowl(context)).toMatchObject([{ id: record.id, callGarlic: 'more' }]);
  });

  it('adds the photo that the camera took in the meantime', async () => {
    const context = await openEditor();
    jest.spyOn(context.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => undefined));
    jest
      .spyOn(context.photoPicker, 'getPendingPhotos')
      .mockResolvedValue([createPickedPhoto(context)]);
    await pressButton('Camera');

    await restartWithDraft(context);

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('asks before closing the resumed bowl', async () => {
    const context = await openEditor();
    enterText('Note', 'Long queue');
    await restartWithDraft(context);

    await pressButton('Close');

    expect(await screen.findByText('Discard this bowl?')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('does not ask when every change was undone', async () => {
    await openEditor();
    pressOption('Garlic', 'More');
    pressOption('Garlic', 'None');

    await pressButton('Close');

    expect(await screen.findByText('No bowls yet')).toBeOnTheScreen();
  });

  it('keeps the text after "Keep editing"', async () => {
    await openEditor();
    enterText('Note', 'Long queue');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long queue');
  });

  it('starts the next bowl empty after "Discard"', async () => {
    await openEditor();
    enterText('Note', 'Long queue');

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Log a bowl');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });
});
