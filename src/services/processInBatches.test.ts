import { processInBatches } from './processInBatches';

const ITEMS = Array.from({ length: 1_000 }, (_, index) => index);

it('passes every item once, in order', async () => {
  const batches: number[][] = [];

  await processInBatches(ITEMS, (batch) => void batches.push(batch));

  expect(batches.flat()).toEqual(ITEMS);
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await processInBatches(ITEMS, () => undefined, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it('lets a timer run between batches', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await processInBatches(ITEMS, () => undefined);

  expect(onTimeout).toHaveBeenCalled();
});
