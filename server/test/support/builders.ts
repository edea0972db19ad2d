import sharp from 'sharp';

/** 12:00 on 10 January in Japan. The test clock starts here. */
export const START_TIME = '2027-01-10T03:00:00.000Z';

export function buildPostInput(overrides = {}) {
  return {
    nickname: 'ジロリアン',
    shopId: 'jiro-mita',
    servedAt: '2027-01-10T11:30:00+09:00',
    call: { garlic: 'extraMore', veg: 'more', fat: 'normal', seasoning: 'none' },
    noodleAmount: 'more',
    ...overrides,
  };
}

export function buildImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function buildJpeg(dimensions = {}) {
  return buildImage(dimensions).jpeg().toBuffer();
}
