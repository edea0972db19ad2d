import { screen } from '@testing-library/react-native';

import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { openEditor, openEditorFromRecord, saveBowl } from '../../../dev/testing/editor';
import { listStoredPhotoUris, stubLibraryPhotos } from '../../../dev/testing/pickedPhotos';
import { pressButton } from '../../../dev/testing/renderApp';

const [firstPhoto, secondPhoto] = [buildPhoto(), buildPhoto()];
const record = buildBowlRecord({ photos: [firstPhoto, secondPhoto] });

it('makes a photo the first', async () => {
  const context = await openEditorFromRecord(record, 'Edit');

  await pressButton('Make cover: photo 2');

  expect(await saveBowl(context)).toMatchObject([{ photos: [secondPhoto, firstPhoto] }]);
});

it('removes a photo together with its file', async () => {
  const context = await openEditorFromRecord(record, 'Edit');

  await pressButton('Remove photo 1');

  expect(await saveBowl(context)).toMatchObject([{ photos: [secondPhoto] }]);
  expect(listStoredPhotoUris(context)).toEqual([secondPhoto.localUri]);
});

it('gives the reason for each refused photo and keeps the others', async () => {
  const context = await openEditorFromRecord(record, 'Edit');
  stubLibraryPhotos(context, [{ sizeBytes: 30_000_000 }, {}, {}, {}]);

  await pressButton('Library');

  expect(await screen.findByText('2 photos not added')).toBeOnTheScreen();
  expect(screen.getByText(/at most 20 MB.*up to 4 photos/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 4 of 4')).toBeOnTheScreen();
});

it('links to the system settings when the camera is denied', async () => {
  const context = await openEditor();
  jest.spyOn(context.photoPicker, 'requestCameraPermission').mockResolvedValue(false);
  const openSystemSettings = jest.spyOn(context.linkOpener, 'openSystemSettings');

  await pressButton('Camera');
  await pressButton('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('links to the system settings when photo access is denied', async () => {
  const context = await openEditor();
  jest.spyOn(context.photoPicker, 'pickFromLibrary').mockResolvedValue('photosDenied');

  await pressButton('Library');

  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('disables Save while a photo is being stored', async () => {
  const context = await openEditor();
  stubLibraryPhotos(context, [{}]);
  jest.spyOn(context.imageEncoder, 'encodeJpeg').mockReturnValue(new Promise(() => undefined));

  await pressButton('Library');

  expect(await screen.findByLabelText('Adding photos…')).toBeDisabled();
});

it('offers the capture time of a photo from another day', async () => {
  const context = await openEditorFromRecord(record, 'Edit');
  stubLibraryPhotos(context, [{ exifDateTime: '2024:05:03 18:20:05' }]);

  await pressButton('Library');
  await pressButton('Use photo’s time');

  expect(await saveBowl(context)).toMatchObject([{ servedAt: '2024-05-03T18:20:05+09:00' }]);
});

it('withdraws the offer when its photo is removed', async () => {
  const context = await openEditor();
  stubLibraryPhotos(context, [{ exifDateTime: '2024:05:03 18:20:05' }]);
  await pressButton('Library');
  await screen.findByText('Use photo’s time');

  await pressButton('Remove photo 1');

  expect(screen.queryByText('Use photo’s time')).not.toBeOnTheScreen();
});
