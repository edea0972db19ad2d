import { openApp, pickFiles, pressButton, setDatabaseFault } from '../support/app';
import {
  createPhotoFile,
  fillBowl,
  logBowl,
  startBowl,
  UNREADABLE_PHOTO_FILE,
} from '../support/editor';
import { buildLongestRecord, buildTypicalRecord } from './sampleRecords';
import { test } from './test';

const FULL_HEIGHT = { height: 2400 };

test('new bowl', async ({ page, t, captureScreen }) => {
  await openApp(page, { records: [buildTypicalRecord()] });
  await pressButton(page, t('home.logBowl'));
  await page.getByText(t('editor.shopHint')).waitFor();
  await captureScreen('editor-empty');
  await fillBowl(page, { shopId: 'jiro-kannai' });
  await page.getByText(t('editor.prefill.lastBowl')).waitFor();
  await captureScreen('editor-prefilled');
  await fillBowl(page, { score: 4, emulsion: 4, pork: 5, photoCount: 2 });
  await captureScreen('editor-filled', FULL_HEIGHT);
  await page.reload();
  await page.getByText(t('editor.draftRestored')).waitFor();
  await captureScreen('editor-draft-restored');
  await pressButton(page, t('common.close'));
  await captureScreen('editor-discard-dialog');
});

test('editor errors', async ({ page, t, captureScreen }) => {
  await openApp(page, { camera: 'denied' });
  await startBowl(page, {
    shopId: '',
    servedAt: '2099-01-01T12:00',
    menuName: 'ラーメン'.repeat(11),
    priceYen: 100_000,
    note: 'ニンニク'.repeat(126),
  });
  await pressButton(page, t('editor.save'));
  await captureScreen('editor-invalid');
  await pressButton(page, t('editor.photoSources.camera'));
  await page.getByText(t('editor.denialTitles.cameraDenied')).waitFor();
  await captureScreen('editor-camera-denied');
  const files = [await createPhotoFile(1), UNREADABLE_PHOTO_FILE, await createPhotoFile(2)];
  await pickFiles(page, t('editor.photoSources.library'), files);
  await page.getByText(t('editor.photoFailures.unreadable')).waitFor();
  await captureScreen('editor-photo-refused');
});

test('photo access denied', async ({ page, t, captureScreen }) => {
  await openApp(page, { library: 'denied' });
  await pressButton(page, t('home.logBowl'));
  await pressButton(page, t('editor.photoSources.library'));
  await page.getByText(t('editor.denialTitles.photosDenied')).waitFor();
  await captureScreen('editor-photos-denied');
});

test('photo from another day', async ({ page, t, captureScreen }) => {
  await openApp(page, { captureTime: '2024:05:03 18:20:05' });
  await startBowl(page, { photoCount: 1 });
  await page.getByText(t('editor.captureTime.title')).waitFor();
  await captureScreen('editor-capture-time');
});

test('editor with the longest values', async ({ page, t, captureScreen }) => {
  const record = { ...buildLongestRecord(), servedAt: '2024-05-22T20:40:00-07:00' };
  await openApp(page, { records: [record] });
  await pressButton(page, new RegExp(`· ${record.menuName}`));
  await page.getByRole('link').waitFor();
  for (const fault of ['loading', 'read-error'] as const) {
    await setDatabaseFault(page, fault);
    await pressButton(page, t('record.edit'));
    await captureScreen(`editor-${fault}`);
    await pressButton(page, t('common.close'));
  }
  await setDatabaseFault(page, 'write-error');
  await pressButton(page, t('record.edit'));
  await page.getByText(t('editor.save')).waitFor();
  await captureScreen('editor-longest', FULL_HEIGHT);
  await pressButton(page, t('editor.save'));
  await page.getByText(t('editor.saveFailed')).waitFor();
  await captureScreen('editor-save-failed');
});

test('first bowl', async ({ page, captureScreen }) => {
  await openApp(page);
  await logBowl(page, { callGarlic: 'more', finishedSoup: true });
  await captureScreen('editor-badge-toast');
});
