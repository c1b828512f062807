import { StatusBar } from 'expo-status-bar';
import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { ToastHost } from './components/Common/Toast';
import { CrashScreen } from './components/Startup/CrashScreen';
import { StartupGate } from './components/Startup/StartupGate';
import { RootNavigator } from './navigation/RootNavigator';
import type { Adapters } from './ports/adapters';
import { AdaptersContext } from './providers/AdaptersContext';
import { ThemeProvider } from './providers/ThemeProvider';
import { createAppStore } from './store/store';

/**
 * Android mounts the app again when it recreates the activity, as after a change of font size. The
 * store outlives that, because a second one would have its own journal connection and media lock.
 */
const getAppStore = memoize(createAppStore);

/** The whole app. Its entry point supplies the adapters and the safe-area context. */
export function App({ adapters }: { adapters: Adapters }): ReactElement {
    const store = getAppStore(adapters);
    return (
        <GestureHandlerRootView>
            <AdaptersContext value={adapters}>
                <StoreProvider store={store}>
                    <ThemeProvider>
                        <StatusBar style="auto" />
                        <StartupGate>
                            <ErrorBoundary FallbackComponent={CrashScreen}>
                                <RootNavigator />
                            </ErrorBoundary>
                        </StartupGate>
                        <ToastHost />
                    </ThemeProvider>
                </StoreProvider>
            </AdaptersContext>
        </GestureHandlerRootView>
    );
}
