import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDayOfMonth } from '../../domain/formatDate';
import type { HikeOverview, LinkedPlace } from '../../domain/hike';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { PLACE_KIND_ICONS } from '../Common/PlaceBadge';
import { Touchable } from '../Common/Touchable';
import { HeadlineStats } from './HeadlineStats';
import { HikeCover } from './HikeCover';
import { RouteThumbnail } from './RouteThumbnail';
import { useStyles } from './style';

const ROUTE_BADGE_SIZE = 60;

function PlacesPill({ places }: { places: LinkedPlace[] }): ReactElement {
    const styles = useStyles();
    const otherCount = places.length - 1;
    return (
        <View style={styles.placesPill}>
            <Icon name={PLACE_KIND_ICONS[places[0].kind]} size={16} color="onSlate" />
            <AppText
                variant="label"
                color="onSlate"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.shrinkingText}
            >
                {otherCount > 0 ? `${places[0].name} +${otherCount}` : places[0].name}
            </AppText>
        </View>
    );
}

export const HikeCard = memo(function HikeCard({
    overview,
}: {
    overview: HikeOverview;
}): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const { hike, cover, outline, places } = overview;
    return (
        <Touchable onPress={() => navigation.navigate('HikeDetail', { hikeId: hike.id })}>
            <Card isFlush>
                <View style={styles.cover}>
                    <HikeCover overview={overview} />
                    {cover && outline && (
                        <View style={styles.routeBadge}>
                            <RouteThumbnail
                                isCompact
                                outline={outline}
                                width={ROUTE_BADGE_SIZE}
                                height={ROUTE_BADGE_SIZE}
                            />
                        </View>
                    )}
                </View>
                <View style={styles.cardBody}>
                    <AppText variant="caption" color="textSecondary">
                        {formatDayOfMonth(hike.startAt)}
                    </AppText>
                    <AppText variant="heading" numberOfLines={2} style={styles.cardTitle}>
                        {hike.title}
                    </AppText>
                    <HeadlineStats hike={hike} />
                </View>
                {places.length > 0 && <PlacesPill places={places} />}
            </Card>
        </Touchable>
    );
});
