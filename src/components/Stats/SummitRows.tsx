import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { formatAltitude, formatCount } from '../../domain/format';
import { formatShortDate } from '../../domain/formatDate';
import type { ReachedSummit } from '../../domain/stats/types';
import { useUnits } from '../../store/settings.store';
import { RowGroup } from '../Common/Card';
import { GroupHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';
import { PlaceBadge } from '../Common/PlaceBadge';
import { useTruncatedList } from '../Common/useTruncatedList';

export function SummitRows({ summits }: { summits: ReachedSummit[] }): ReactElement | null {
    const units = useUnits();
    const navigation = useNavigation();
    const { visibleItems, toggleButton } = useTruncatedList(summits, 4, 'summits');
    if (summits.length === 0) {
        return null;
    }
    return (
        <>
            <GroupHeading title={`${formatCount(summits.length, 'summit')} reached`} />
            <RowGroup>
                {visibleItems.map(({ id, name, altM, reachedCount, lastReachedAt }) => (
                    <ListRow
                        key={id}
                        leading={<PlaceBadge kind="summit" />}
                        title={name}
                        subtitle={compact([
                            altM !== null && formatAltitude(altM, units),
                            reachedCount > 1
                                ? formatCount(reachedCount, 'time')
                                : formatShortDate(lastReachedAt),
                        ]).join(' · ')}
                        onPress={() => navigation.navigate('PlaceDetail', { placeId: id })}
                    />
                ))}
                {toggleButton}
            </RowGroup>
        </>
    );
}
