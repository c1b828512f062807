import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { formatDistance } from '../../domain/format';
import { formatShortDate } from '../../domain/formatDate';
import type { PlaceVisit } from '../../domain/place';
import { useUnits } from '../../store/settings.store';
import { Button } from '../Common/Button';
import { RowGroup } from '../Common/Card';
import { SectionHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';
import { ReachedMark } from './ReachedMark';

const PAGE_SIZE = 25;

export function PlaceVisits({ visits }: { visits: PlaceVisit[] }): ReactElement {
    const navigation = useNavigation();
    const units = useUnits();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    return (
        <>
            <SectionHeading title="Hikes" />
            <RowGroup>
                {visits
                    .slice(0, visibleCount)
                    .map(({ hikeId, title, startAt, distanceM, reached }) => (
                        <ListRow
                            key={hikeId}
                            icon="hiking"
                            title={title}
                            subtitle={[
                                formatShortDate(startAt),
                                distanceM && formatDistance(distanceM, units),
                                !reached && 'not reached',
                            ]
                                .filter(Boolean)
                                .join(' · ')}
                            trailing={<ReachedMark isReached={reached} />}
                            onPress={() =>
                                navigation.dispatch(StackActions.push('HikeDetail', { hikeId }))
                            }
                        />
                    ))}
                {visits.length === 0 && (
                    <ListRow
                        icon="hiking"
                        title="Not visited yet"
                        subtitle="Once you’ve been, link this place when you edit the hike."
                    />
                )}
            </RowGroup>
            {visits.length > visibleCount && (
                <Button
                    variant="link"
                    label="Show earlier hikes"
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </>
    );
}
