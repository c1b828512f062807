import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RouteInsights } from '../../domain/insights/routeInsights';
import { Card } from '../Common/Card';
import { IconButton } from '../Common/IconButton';
import { ChartPanel } from './ChartPanel';
import { useRouteCursor } from './routeCursor';
import { RouteMap } from './RouteMap';
import { useStyles } from './style';

/** Keeps the route clear of the expand button. */
const MAP_INSETS = { top: 36, bottom: 0 };

export function RouteCard({ insights }: { insights: RouteInsights }): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const cursor = useRouteCursor(insights.track);
    const openFullScreen = (): void =>
        navigation.navigate('RouteMap', { hikeId: insights.hike.id });
    return (
        <Card isFlush testID="route-card">
            <View style={styles.inlineMap}>
                <RouteMap
                    insights={insights}
                    cursor={cursor}
                    isInteractive={false}
                    insets={MAP_INSETS}
                    onBackgroundPress={openFullScreen}
                />
                <IconButton
                    icon="arrow-expand"
                    accessibilityLabel="Open full-screen map"
                    onPress={openFullScreen}
                    style={styles.expandButton}
                />
            </View>
            <ChartPanel insights={insights} cursor={cursor} />
        </Card>
    );
}
