import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { App } from '../../src/App';
import type { StoredRecord } from '../../src/domain/bowlRecord';
import { getApiConfig } from '../../src/platform/appConfig';
import { openSqlConnection } from '../../src/platform/sqlConnection';
import { createServiceContext } from '../../src/services/serviceContext';
import type { FakeNetwork } from '../fakes/timeline/createFakeNetwork';
import { createPreviewDependencies } from './createPreviewDependencies';
import { addSamplePosts, fakeApiDependencies, fakeNetwork } from './fakeApi';
import { FakeApiControls } from './FakeApiControls';
import { getPreviewOption, removePreviewOption } from './previewOptions';
import { seedSampleLog } from './seedSampleLog';

declare global {
  interface Window {
    /** Set by end-to-end tests before the page loads. */
    seedRecords?: StoredRecord[];
    /** Lets screenshot scripts control the fake API. */
    fakeNetwork: FakeNetwork;
  }
}

async function startPreview(): Promise<void> {
  // Selects Japanese glyph forms and line breaking, as a phone does.
  document.documentElement.lang = navigator.language;

  const baseUrl = getPreviewOption('api') ?? getApiConfig().baseUrl;
  const dependencies = await createPreviewDependencies({ baseUrl });

  const isApiFake = baseUrl === 'fake';
  if (isApiFake) {
    Object.assign(dependencies, fakeApiDependencies);
    window.fakeNetwork = fakeNetwork;
    if (getPreviewOption('posts') === 'sample') addSamplePosts();
  }

  const recordCount = getPreviewOption('records');
  if (recordCount !== null) {
    const context = await createServiceContext({ ...dependencies, openSqlConnection });
    await seedSampleLog(context, Number(recordCount), window.seedRecords);
    // Otherwise a reload would bring deleted bowls back.
    removePreviewOption('records');
  }

  const hasControls = isApiFake && getPreviewOption('controls') !== 'none';
  registerRootComponent(() => (
    <View className="flex-1">
      {hasControls && <FakeApiControls />}
      <App dependencies={dependencies} />
    </View>
  ));
}

void startPreview();
