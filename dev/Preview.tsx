import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../src/App';
import type { Adapters } from '../src/ports/adapters';
import { createPreviewAdapters } from './adapters/previewAdapters';
import { DialogHost } from './adapters/previewDialogs';
import { connectDevice } from './device';
import { emulateFontScale } from './fontScale';
import { SCENARIOS } from './scenarios/registry';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

async function startScenario(): Promise<Adapters> {
    const parameters = new URLSearchParams(location.search);
    const scenarioName = parameters.get('scenario') ?? 'demo';
    const scenario = SCENARIOS[scenarioName];
    if (!scenario) {
        throw new Error(
            `Unknown scenario "${scenarioName}". Choose from: ${Object.keys(SCENARIOS).join(', ')}.`,
        );
    }
    emulateFontScale(Number(parameters.get('fontScale') ?? 1));
    const adapters = createPreviewAdapters(await connectDevice(scenarioName, scenario.seed));
    return { ...adapters, ...scenario.overrideAdapters?.(adapters) };
}

const adaptersPromise = startScenario();

/** The app at phone size, with a phone's safe-area insets. */
export function Preview(): ReactElement {
    const [adapters, setAdapters] = useState<Adapters | null>(null);
    const [statusText, setStatusText] = useState('Preparing the journal…');
    // The body's size follows the window's.
    useWindowDimensions();
    const frame = {
        x: 0,
        y: 0,
        width: document.body.clientWidth,
        height: document.body.clientHeight,
    };

    useEffect(() => {
        adaptersPromise.then(setAdapters, (error: Error) => setStatusText(error.message));
    }, []);

    if (!adapters) {
        return (
            <View testID="preview-status" style={styles.status}>
                <Text style={styles.statusText}>{statusText}</Text>
            </View>
        );
    }
    return (
        <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={INSETS}>
                <App adapters={adapters} />
                <DialogHost />
            </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
    );
}

const styles = StyleSheet.create({
    status: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: '#234551' },
    statusText: { color: '#FFFFFF', fontSize: 16, textAlign: 'center' },
});
