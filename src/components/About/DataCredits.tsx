import type { ReactElement } from 'react';

import { formatCount } from '../../domain/format';
import { useGetGazetteerInfoQuery } from '../../store/gazetteer.store';
import { RowGroup } from '../Common/Card';
import { ListRow } from '../Common/ListRow';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';

export function DataCredits(): ReactElement {
    const query = useGetGazetteerInfoQuery();
    return (
        <>
            {query.data ? null : (
                <QueryPlaceholder
                    query={query}
                    errorTitle="The credits for place names couldn’t be loaded"
                    skeletonHeights={[78]}
                />
            )}
            <RowGroup>
                {query.data && (
                    <ListRow
                        icon="map-marker-outline"
                        title={formatCount(query.data.placeCount, 'built-in place')}
                        subtitle={query.data.attributions.join('\n\n')}
                    />
                )}
                <ListRow
                    icon="earth"
                    title="Coastlines and borders"
                    subtitle="Natural Earth, public domain"
                />
                <ListRow
                    icon="clock-outline"
                    title="Time zones"
                    subtitle="Timezone Boundary Builder, © OpenStreetMap contributors, ODbL"
                />
                <ListRow
                    icon="format-font"
                    title="Type and icons"
                    subtitle={
                        'DM Sans, SIL Open Font License 1.1\nMaterial Design Icons, Apache License 2.0'
                    }
                />
            </RowGroup>
        </>
    );
}
