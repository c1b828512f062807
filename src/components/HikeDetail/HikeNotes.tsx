import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Hike } from '../../domain/hike';
import { AppText } from '../Common/AppText';
import { Card, RowGroup } from '../Common/Card';
import { SectionHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';

const COLLAPSIBLE_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 8;

export function HikeNotes({ hike }: { hike: Hike }): ReactElement {
    const navigation = useNavigation();
    const [isExpanded, setIsExpanded] = useState(false);
    const isCollapsed = hike.notes.length > COLLAPSIBLE_LENGTH && !isExpanded;
    const expandAction = {
        label: 'Read all',
        accessibilityLabel: 'Read all notes',
        onPress: () => setIsExpanded(true),
    };
    return (
        <>
            <SectionHeading title="Notes" action={isCollapsed ? expandAction : undefined} />
            {hike.notes ? (
                <Card>
                    <AppText
                        selectable
                        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
                    >
                        {hike.notes}
                    </AppText>
                </Card>
            ) : (
                <RowGroup>
                    <ListRow
                        icon="text"
                        title="Add a note"
                        subtitle="The weather, the company, the view"
                        onPress={() =>
                            navigation.navigate('HikeEditor', { hikeId: hike.id, focus: 'notes' })
                        }
                    />
                </RowGroup>
            )}
        </>
    );
}
