import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '../../navigation/types';
import type { MapType } from '../../ports/mapView';
import { useFindRouteInsightsQuery } from '../../store/routeInsights.store';
import { SHEET_RADIUS, TOUCH_SIZE } from '../../theme/metrics';
import { AppText } from '../Common/AppText';
import { StackHeader } from '../Common/Header';
import { IconButton } from '../Common/IconButton';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { Screen, ScrollContent } from '../Common/Screen';
import { MapTypeButton } from '../Map/MapTypeButton';
import { ChartPanel } from './ChartPanel';
import type { InsightsProps } from './InsightCard';
import { NoRouteCard } from './NoRouteCard';
import { useRouteCursor } from './routeCursor';
import { RouteMap } from './RouteMap';
import { useStyles } from './style';

const CONTROLS_MARGIN = 8;
const SKELETON_HEIGHTS = [380, 260];

function FullScreenRoute({ insights }: InsightsProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const safeArea = useSafeAreaInsets();
    const cursor = useRouteCursor(insights.track);
    const [mapType, setMapType] = useState<MapType>('standard');
    const controlsTop = safeArea.top + CONTROLS_MARGIN;
    const insets = useMemo(
        () => ({ top: controlsTop + TOUCH_SIZE, bottom: SHEET_RADIUS }),
        [controlsTop],
    );
    return (
        <View testID="full-screen-route" style={styles.fill}>
            <View style={styles.fullScreenMap}>
                <RouteMap
                    isInteractive
                    insights={insights}
                    cursor={cursor}
                    insets={insets}
                    mapType={mapType}
                />
            </View>
            <View style={[styles.mapControls, { top: controlsTop }]}>
                <IconButton
                    icon="chevron-left"
                    accessibilityLabel="Back"
                    onPress={navigation.goBack}
                />
                <View style={styles.mapTitleSlot}>
                    <View style={styles.mapTitle}>
                        <AppText
                            role="heading"
                            variant="bodyBold"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                        >
                            {insights.hike.title}
                        </AppText>
                    </View>
                </View>
                <MapTypeButton mapType={mapType} onChange={setMapType} />
            </View>
            <ScrollView
                alwaysBounceVertical={false}
                style={styles.dock}
                contentContainerStyle={{ paddingBottom: safeArea.bottom }}
            >
                <ChartPanel insights={insights} cursor={cursor} />
            </ScrollView>
        </View>
    );
}

export function RouteMapScreen({ route }: RootScreenProps<'RouteMap'>): ReactElement {
    const { hikeId } = route.params;
    const query = useFindRouteInsightsQuery(hikeId);
    if (query.currentData && !query.error) {
        return <FullScreenRoute insights={query.currentData} />;
    }
    return (
        <Screen header={<StackHeader title="Route" />}>
            <ScrollContent>
                {query.currentData === null ? (
                    <NoRouteCard hikeId={hikeId} />
                ) : (
                    <QueryPlaceholder
                        query={query}
                        errorTitle="The route couldn’t be loaded"
                        skeletonHeights={SKELETON_HEIGHTS}
                    />
                )}
            </ScrollContent>
        </Screen>
    );
}
