import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createNativeAdapters } from './src/native/nativeAdapters';

void preventAutoHideAsync();

const adapters = createNativeAdapters();

function PhoneRoot(): ReactElement {
    return createElement(
        SafeAreaProvider,
        { initialMetrics: initialWindowMetrics },
        createElement(App, { adapters }),
    );
}

registerRootComponent(PhoneRoot);
