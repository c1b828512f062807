import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { useGetHikeOverviewQuery } from '../../store/hike.store';
import { RecordPlaceholderScreen } from '../Common/RecordPlaceholderScreen';
import { HikeDetail } from './HikeDetail';

export function HikeDetailScreen({ route }: RootScreenProps<'HikeDetail'>): ReactElement {
    const query = useGetHikeOverviewQuery(route.params.hikeId);
    return query.currentData ? (
        <HikeDetail overview={query.currentData} />
    ) : (
        <RecordPlaceholderScreen query={query} noun="hike" />
    );
}
