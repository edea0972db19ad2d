import { ImageManipulator } from 'expo-image-manipulator';

import { imageEncoder } from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/bowl.heic';

function createImageRef(uri: string, width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri, width, height });
  return { width, height, saveAsync, release: jest.fn() };
}

function stubSourceImage(width: number, height: number) {
  const original = createImageRef('file:///cache/original.jpg', width, height);
  const resized = createImageRef('file:///cache/resized.jpg', width / 2, height / 2);
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    resize: jest.fn(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, original, resized };
}

it('re-encodes a small image as JPEG without enlarging it', async () => {
  const { original } = stubSourceImage(800, 600);

  const image = await imageEncoder.encodeJpeg(SOURCE_URI, 2048);

  expect(original.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(image).toEqual({ uri: 'file:///cache/original.jpg', width: 800, height: 600 });
});

it.each([
  [4096, 3072, { width: 2048 }],
  [3072, 4096, { height: 2048 }],
])('constrains only the long edge of %i × %i', async (width, height, expectedSize) => {
  const { context } = stubSourceImage(width, height);

  const image = await imageEncoder.encodeJpeg(SOURCE_URI, 2048);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(image.uri).toBe('file:///cache/resized.jpg');
});

it('releases the native objects when saving fails', async () => {
  const { context, original, resized } = stubSourceImage(4096, 3072);
  resized.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(imageEncoder.encodeJpeg(SOURCE_URI, 2048)).rejects.toThrow('Disk full');

  for (const { release } of [context, original, resized]) expect(release).toHaveBeenCalledTimes(1);
});
