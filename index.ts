import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { nativeDependencies } from './src/platform/nativeDependencies';

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { dependencies: nativeDependencies }));
