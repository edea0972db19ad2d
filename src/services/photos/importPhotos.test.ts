import { createFakeContext, type FakeContext } from '../../../dev/fakes/createFakeDependencies';
import {
  createPickedPhoto,
  listStoredPhotoUris,
  stubLibraryPhotos,
} from '../../../dev/testing/pickedPhotos';
import { importPhotos } from './importPhotos';

const LIMIT_BYTES = 20 * 1024 ** 2;

let context: FakeContext;

beforeEach(async () => {
  context = await createFakeContext();
});

it('stores a photo at 2048 px under a relative localUri', async () => {
  stubLibraryPhotos(context, [{}]);

  const { imports } = await importPhotos(context, 'library', 0);

  const [localUri] = listStoredPhotoUris(context);
  expect(imports).toMatchObject([{ photo: { localUri, width: 2048, height: 1536 } }]);
});

it('deletes a picked file only inside the cache directory', async () => {
  const originalUri = 'file:///pictures/bowl.jpg';
  context.fileSystem.writeFile(originalUri, 'JPEG');
  stubLibraryPhotos(context, [{}, { uri: originalUri }]);

  await importPhotos(context, 'library', 0);

  const uris = [...context.fileSystem.files.keys()];
  expect(uris.filter((uri) => !uri.startsWith('file:///document/'))).toEqual([originalUri]);
});

it('limits the selection to the remaining number of photos', async () => {
  stubLibraryPhotos(context, []);

  await importPhotos(context, 'library', 3);

  expect(context.photoPicker.pickFromLibrary).toHaveBeenCalledWith(1);
});

it('refuses a fifth photo without opening the picker', async () => {
  stubLibraryPhotos(context, [{}]);

  expect(await importPhotos(context, 'library', 4)).toEqual({ imports: [], failures: ['tooMany'] });
  expect(context.photoPicker.pickFromLibrary).not.toHaveBeenCalled();
});

it.each([
  { failure: 'tooMany', photos: [{}, {}] },
  { failure: 'tooLarge', photos: [{ sizeBytes: LIMIT_BYTES + 1 }, { sizeBytes: LIMIT_BYTES }] },
  { failure: 'unreadable', photos: [{ uri: 'file:///cache/missing.jpg' }, {}] },
])('refuses one photo as $failure and stores the other', async ({ failure, photos }) => {
  stubLibraryPhotos(context, photos);

  const { failures } = await importPhotos(context, 'library', 3);

  expect(failures).toEqual([failure]);
  expect(listStoredPhotoUris(context)).toHaveLength(1);
});

it('measures the file when the picker reports no size', async () => {
  const [photo] = stubLibraryPhotos(context, [{ sizeBytes: null }]);
  context.fileSystem.writeFile(photo.uri, new Uint8Array(LIMIT_BYTES + 1));

  expect((await importPhotos(context, 'library', 0)).failures).toEqual(['tooLarge']);
});

it('reports a failure to store the file', async () => {
  stubLibraryPhotos(context, [{}]);
  jest.spyOn(context.fileSystem, 'moveFile').mockRejectedValue(new Error('Disk full'));

  expect((await importPhotos(context, 'library', 0)).failures).toEqual(['storageFailed']);
});

it('reports a camera that cannot open', async () => {
  jest.spyOn(context.photoPicker, 'takePhoto').mockRejectedValue(new Error('No camera'));

  expect((await importPhotos(context, 'camera', 0)).failures).toEqual(['pickerFailed']);
});

it('ignores the capture time of a photo from the camera', async () => {
  const photo = createPickedPhoto(context, { exifDateTime: '2024:05:03 18:20:05' });
  jest.spyOn(context.photoPicker, 'takePhoto').mockResolvedValue([photo]);

  expect((await importPhotos(context, 'camera', 0)).imports).toMatchObject([
    { exifDateTime: null },
  ]);
});
