import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapturer } from './viewCapturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = {} as View;

it('requests the size in the unit of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValue('/cache/image.png');
  const expectedEdge = Platform.select({ ios: 360, android: 1080 });

  await viewCapturer.captureSquarePng(view, 1080);

  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'png',
    width: expectedEdge,
    height: expectedEdge,
  });
});

it.each(['/cache/image.png', 'file:///cache/image.png'])(
  'returns a file URI for %s',
  async (path) => {
    jest.mocked(captureRef).mockResolvedValue(path);

    expect(await viewCapturer.captureSquarePng(view, 1080)).toBe('file:///cache/image.png');
  },
);
