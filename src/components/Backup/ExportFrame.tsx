import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ExportableHike } from '../../domain/export/types';
import { useListExportableHikesQuery } from '../../store/backup.store';
import { Button } from '../Common/Button';
import { StackHeader } from '../Common/Header';
import { MessageCard } from '../Common/MessageCard';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { Screen, ScrollContent } from '../Common/Screen';

interface ExportFrameProps {
    title: string;
    /** Called with at least one hike, oldest first. */
    renderContent: (hikes: ExportableHike[]) => ReactElement;
}

/** The header and the loading, error and empty states that both export screens share. */
export function ExportFrame({ title, renderContent }: ExportFrameProps): ReactElement {
    const navigation = useNavigation();
    const query = useListExportableHikesQuery();
    const hikes = query.data;
    return (
        <Screen header={<StackHeader title={title} />}>
            {hikes?.length ? (
                renderContent(hikes)
            ) : (
                <ScrollContent>
                    {hikes ? (
                        <MessageCard
                            title="No hikes to export"
                            message="Add a hike first, then take it with you to any other app."
                        >
                            <Button
                                label="New hike"
                                icon="plus"
                                onPress={() => navigation.navigate('HikeEditor', {})}
                            />
                        </MessageCard>
                    ) : (
                        <QueryPlaceholder
                            query={query}
                            errorTitle="Your hikes couldn’t be loaded"
                            skeletonHeights={[146, 92, 48, 48]}
                        />
                    )}
                </ScrollContent>
            )}
        </Screen>
    );
}
