import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { AboutScreen } from '../components/About/AboutScreen';
import { LicensesScreen } from '../components/About/LicensesScreen';
import { BackupScreen } from '../components/Backup/BackupScreen';
import { CsvExportScreen } from '../components/Backup/CsvExportScreen';
import { GpxExportScreen } from '../components/Backup/GpxExportScreen';
import { RestoreScreen } from '../components/Backup/RestoreScreen';
import { HealthImportScreen } from '../components/HealthImport/HealthImportScreen';
import { HikeDetailScreen } from '../components/HikeDetail/HikeDetailScreen';
import { HikeEditorScreen } from '../components/HikeEditor/HikeEditorScreen';
import { GpxImportScreen } from '../components/Import/GpxImportScreen';
import { MediaBatchScreen } from '../components/Media/Batch/MediaBatchScreen';
import { CoverPickerScreen } from '../components/Media/CoverPickerScreen';
import { MediaGridScreen } from '../components/Media/MediaGridScreen';
import { useMediaCleanup } from '../components/Media/useMediaCleanup';
import { MediaViewerScreen } from '../components/Media/Viewer/MediaViewerScreen';
import { PlaceDetailScreen } from '../components/Places/PlaceDetailScreen';
import { PlaceEditorScreen } from '../components/Places/PlaceEditorScreen';
import { MaxHeartRateScreen } from '../components/Route/MaxHeartRateScreen';
import { RouteMapScreen } from '../components/Route/RouteMapScreen';
import { PlaceReviewScreen } from '../components/Suggestions/PlaceReviewScreen';
import { EraseScreen } from '../components/Privacy/EraseScreen';
import { PrivacyScreen } from '../components/Privacy/PrivacyScreen';
import { useColors } from '../providers/ThemeProvider';
import { buildNavigationTheme } from '../theme/libraryThemes';
import { Tabs } from './Tabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere goes back, which competes with a drag on a chart or a map. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** Every screen is a card: on iOS a modal presentation would cover the sheets and toasts. */
export function RootNavigator(): ReactElement {
    const colors = useColors();
    const theme = useMemo(() => buildNavigationTheme(colors), [colors]);
    useMediaCleanup();
    return (
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
            <BottomSheetModalProvider>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Tabs" component={Tabs} />
                    <Stack.Screen
                        name="HikeDetail"
                        component={HikeDetailScreen}
                        options={EDGE_SWIPE_OPTIONS}
                    />
                    <Stack.Screen name="HikeEditor" component={HikeEditorScreen} />
                    <Stack.Screen
                        name="RouteMap"
                        component={RouteMapScreen}
                        options={EDGE_SWIPE_OPTIONS}
                    />
                    <Stack.Screen name="MaxHeartRate" component={MaxHeartRateScreen} />
                    <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
                    <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
                    <Stack.Screen name="MediaGrid" component={MediaGridScreen} />
                    <Stack.Screen
                        name="MediaViewer"
                        component={MediaViewerScreen}
                        options={{ animation: 'fade', gestureEnabled: false }}
                    />
                    <Stack.Screen name="CoverPicker" component={CoverPickerScreen} />
                    <Stack.Screen name="MediaBatch" component={MediaBatchScreen} />
                    <Stack.Screen name="PlaceReview" component={PlaceReviewScreen} />
                    <Stack.Screen name="GpxImport" component={GpxImportScreen} />
                    <Stack.Screen name="HealthImport" component={HealthImportScreen} />
                    <Stack.Screen name="Privacy" component={PrivacyScreen} />
                    <Stack.Screen name="Erase" component={EraseScreen} />
                    <Stack.Screen name="About" component={AboutScreen} />
                    <Stack.Screen name="Licenses" component={LicensesScreen} />
                    <Stack.Screen name="Backup" component={BackupScreen} />
                    <Stack.Screen name="Restore" component={RestoreScreen} />
                    <Stack.Screen name="GpxExport" component={GpxExportScreen} />
                    <Stack.Screen name="CsvExport" component={CsvExportScreen} />
                </Stack.Navigator>
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
}
