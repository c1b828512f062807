import type { ReactElement } from 'react';

import { formatCount, formatDistance } from '../../domain/format';
import type { JournalTotals } from '../../domain/hike';
import { useGetJournalTotalsQuery } from '../../store/hike.store';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { TabHeader } from '../Common/Header';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { Screen, ScrollContent } from '../Common/Screen';
import { AddMenu } from './AddMenu';
import { EmptyJournal } from './EmptyJournal';
import { HikeList } from './HikeList';
import { useStyles } from './style';

function TotalsCaption({ totals }: { totals: JournalTotals }): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    // The no-break space keeps the unit on the line of its number.
    const distance = formatDistance(totals.distanceM, units).replace(' ', '\u00A0');
    return (
        <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={styles.totals}
        >
            {formatCount(totals.hikeCount, 'hike')}
            {totals.distanceM ? ` · ${distance}` : ''}
        </AppText>
    );
}

export function HikeListScreen(): ReactElement {
    const query = useGetJournalTotalsQuery();
    const totals = query.data;
    if (!totals) {
        return (
            <Screen header={<TabHeader title="Hikes" />}>
                <ScrollContent>
                    <QueryPlaceholder
                        query={query}
                        errorTitle="Your hikes couldn’t be loaded"
                        skeletonHeights={[48, 48, 290, 290]}
                    />
                </ScrollContent>
            </Screen>
        );
    }
    const hasHikes = totals.hikeCount > 0;
    return (
        <Screen
            header={
                <TabHeader title="Hikes">
                    {hasHikes && <TotalsCaption totals={totals} />}
                    {hasHikes && <AddMenu />}
                </TabHeader>
            }
        >
            {hasHikes ? <HikeList /> : <EmptyJournal />}
        </Screen>
    );
}
