import { buildBowlRecord } from '../../../dev/testing/builders';
import { createContextWithRecords } from '../../../dev/testing/storeRecords';
import { loadEditorState } from './loadEditorState';

const olderBowl = buildBowlRecord({ menuName: 'Small', servedAt: '2024-05-01T12:00:00+09:00' });
const newerBowl = buildBowlRecord({ menuName: 'Large', servedAt: '2024-05-08T12:00:00+09:00' });

afterEach(() => jest.restoreAllMocks());

it.each([
  { params: {}, origin: 'defaults', shopId: '', menuName: 'Ramen' },
  { params: { shopId: 'senrigan' }, origin: 'defaults', shopId: 'senrigan', menuName: 'Ramen' },
  { params: { shopId: 'jiro-mita' }, origin: 'lastBowl', shopId: 'jiro-mita', menuName: 'Large' },
  {
    params: { sourceRecordId: olderBowl.id },
    origin: 'sourceRecord',
    shopId: 'jiro-mita',
    menuName: 'Small',
  },
])('starts a new bowl at "$shopId" from $origin', async ({ params, origin, ...values }) => {
  const context = await createContextWithRecords([newerBowl, olderBowl]);

  const state = await loadEditorState(context, params, 'Ramen');

  expect(state).toMatchObject({ origin, savedRecord: null, draft: { values } });
});

it('defaults to the new day after midnight', async () => {
  const context = await createContextWithRecords([]);
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(new Date(2024, 4, 6, 23, 59).getTime());
  await loadEditorState(context, {}, 'Ramen');
  nowSpy.mockReturnValue(new Date(2024, 4, 7, 0, 1).getTime());

  const { draft } = await loadEditorState(context, {}, 'Ramen');

  expect(draft.values.servedAt).toMatch(/^2024-05-07T00:01:00/);
});

it('rejects an unknown recordId', async () => {
  const context = await createContextWithRecords([]);

  await expect(loadEditorState(context, { recordId: 'missing' }, 'Ramen')).rejects.toThrow(
    'recordId "missing"',
  );
});
