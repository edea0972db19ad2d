import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { App } from '../../src/App';
import type { StoredRecord } from '../../src/domain/bowlRecord';
import type { AppDependencies } from '../../src/platform/dependencies';
import { completeOnboarding } from '../../src/services/onboarding';
import { createFakeContext, type FakeContext } from '../fakes/createFakeDependencies';
import { storeRecords } from './storeRecords';

interface RenderAppOptions {
  records?: StoredRecord[];
  language?: string;
  overrides?: Partial<AppDependencies>;
  /** An existing fake phone, to arrange its state first or to restart the app on it. */
  context?: FakeContext;
}

/** Starts the whole app on a fake phone, past onboarding, and returns that phone. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { records = [], language = 'en', overrides } = options;
  const context = Object.assign(options.context ?? (await createFakeContext()), overrides);
  await completeOnboarding(context);
  await storeRecords(context, records);
  (useLocales as jest.Mock).mockReturnValue([{ languageCode: language }]);

  render(<App dependencies={context} />);
  await screen.findAllByRole('heading');
  return context;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}
