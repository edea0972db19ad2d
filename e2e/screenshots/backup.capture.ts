import { generateRecords } from '../../dev/sampleData/generateRecords';
import { buildArchive } from '../../dev/testing/backupArchives';
import { buildBowlRecord, buildPhoto } from '../../dev/testing/builders';
import {
  openApp,
  openTab,
  pickFiles,
  pressButton,
  receiveSharedFile,
  setDatabaseFault,
} from '../support/app';
import { buildZipPayload } from '../support/backup';
import { test } from './test';

test('backup', async ({ page, t, captureScreen }) => {
  await openApp(page, { generatedCount: 128 });
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, new RegExp(`^${t('backup.title')}`));
  await page.getByText(t('backup.introduction.title')).waitFor();
  await captureScreen('backup');

  await setDatabaseFault(page, 'read-error');
  await pressButton(page, t('backup.create'));
  await page.getByText(t('settings.transfer.nothingChanged')).waitFor();
  await captureScreen('backup-failure');

  await setDatabaseFault(page, null);
  await pressButton(page, t('common.retry'));
  await page.getByText(t('backup.ready.title')).waitFor();
  await captureScreen('backup-ready');
  await receiveSharedFile(page, t('backup.ready.action'));
  await captureScreen('backup-shared');
  await pressButton(page, t('common.done'));
  await captureScreen('settings-after-backup');

  await pressButton(page, new RegExp(`^${t('backup.title')}`));
  await setDatabaseFault(page, 'loading');
  await pressButton(page, t('backup.create'));
  await captureScreen('backup-progress');
});

for (const database of [null, 'loading', 'read-error'] as const) {
  test(`backup of an empty log with database=${database}`, async ({ page, t, captureScreen }) => {
    await openApp(page);
    await openTab(page, t('common.tabs.Settings'));
    await setDatabaseFault(page, database);
    await pressButton(page, new RegExp(`^${t('backup.title')}`));
    await captureScreen(`backup-${database ?? 'empty'}`);
  });
}

test('restore', async ({ page, t, captureScreen }) => {
  const photos = Array.from({ length: 900 }, () => buildPhoto());
  const records = generateRecords(1240, { photos });
  const missingPhoto = buildPhoto();
  const archive = buildArchive(records);

  async function chooseFile(content: Uint8Array, expectedText: string) {
    const buttonName = new RegExp(
      `^(${t('backup.restore.choose')}|${t('settings.transfer.chooseOtherFile')})$`,
    );
    await pickFiles(page, buttonName, buildZipPayload(content));
    await page.getByText(expectedText).waitFor();
  }

  await openApp(page, { generatedCount: 12 });
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, new RegExp(`^${t('backup.restore.title')}`));
  await captureScreen('restore');
  await chooseFile(archive.slice(0, 100), t('backup.errors.damaged.title'));
  await captureScreen('restore-damaged');
  await chooseFile(
    buildArchive([buildBowlRecord({ shopId: 'not-in-catalog' })]),
    t('backup.errors.unknownShop.title'),
  );
  await captureScreen('restore-unknown-shop');
  await chooseFile(
    buildArchive([buildBowlRecord({ photos: [missingPhoto] })], { [missingPhoto.localUri]: null }),
    t('backup.restore.preview.title'),
  );
  await captureScreen('restore-missing-photo');
  await chooseFile(archive, '1,240');
  await captureScreen('restore-preview');
  await pressButton(page, t('backup.restore.confirm'));
  await page.getByText(t('backup.restore.resultTitle')).waitFor();
  await captureScreen('restore-result');

  await pressButton(page, t('common.back'));
  await pressButton(page, new RegExp(`^${t('backup.restore.title')}`));
  await chooseFile(archive, t('backup.restore.upToDate.title'));
  await captureScreen('restore-up-to-date');
});
