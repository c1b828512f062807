import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
    formatCoordinate,
    getIntegerQuantity,
    UNKNOWN_QUANTITY,
    type Quantity,
} from '../../domain/format';
import { formatShortDate } from '../../domain/formatDate';
import type { PlaceDetail, PlaceVisit } from '../../domain/place';
import { formatKindAndAltitude } from '../../domain/placeGroups';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { PlaceBadge } from '../Common/PlaceBadge';
import { Stat, StatRow } from '../Common/Stat';
import { useShowsLeadingIcons } from '../Common/useTextRelativeWidth';
import { ReachedMark } from './ReachedMark';
import { useStyles } from './style';

function getVisitDate(visit: PlaceVisit | undefined): Quantity {
    return visit ? { value: formatShortDate(visit.startAt), unit: '' } : UNKNOWN_QUANTITY;
}

export function PlaceSummaryCard({ place, visits }: PlaceDetail): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const showsBadge = useShowsLeadingIcons();
    return (
        <Card>
            <View style={styles.titleRow}>
                {showsBadge && <PlaceBadge kind={place.kind} size={52} />}
                <View style={styles.titleText}>
                    <AppText role="heading" variant={place.name.length > 24 ? 'heading' : 'title'}>
                        {place.name}
                    </AppText>
                    <AppText color="textSecondary" maxFontSizeMultiplier={1.6}>
                        {formatKindAndAltitude(place, units)}
                    </AppText>
                </View>
                <ReachedMark isReached={visits.some((visit) => visit.reached)} />
            </View>
            <StatRow>
                <Stat
                    variant="bodyBold"
                    label="Visits"
                    quantity={getIntegerQuantity(visits.length, '')}
                    style={styles.visitCount}
                />
                <Stat
                    variant="bodyBold"
                    label="First visit"
                    quantity={getVisitDate(visits.at(-1))}
                />
                <Stat
                    variant="bodyBold"
                    label="Latest visit"
                    quantity={getVisitDate(visits.at(0))}
                />
            </StatRow>
            <AppText selectable variant="caption" color="textSecondary">
                {formatCoordinate(place)}
            </AppText>
        </Card>
    );
}
