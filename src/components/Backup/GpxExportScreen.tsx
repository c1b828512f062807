import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ExportableHike } from '../../domain/export/types';
import type { RootScreenProps } from '../../navigation/types';
import { Button } from '../Common/Button';
import { MessageCard } from '../Common/MessageCard';
import { ScrollContent } from '../Common/Screen';
import { SegmentedControl } from '../Common/SegmentedControl';
import { ExportFrame } from './ExportFrame';
import { ExportHikeList } from './ExportHikeList';
import { GpxExportForm } from './GpxExportForm';
import { useStyles } from './style';

const SCOPES = [
    { value: 'all', label: 'All hikes' },
    { value: 'one', label: 'One hike' },
] as const;

interface GpxExportContentProps {
    hikes: ExportableHike[];
    hikeId?: string;
    onSelectHike: (hikeId: string) => void;
}

function GpxExportContent({ hikes, hikeId, onSelectHike }: GpxExportContentProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const [scope, setScope] = useState<'all' | 'one'>('all');
    const selectedHike = hikes.find((hike) => hike.id === hikeId);

    if (selectedHike) {
        return (
            <ScrollContent>
                <GpxExportForm allHikes={hikes} selectedHike={selectedHike} />
            </ScrollContent>
        );
    }
    if (hikes.every((hike) => hike.pointCount === 0)) {
        return (
            <ScrollContent>
                <MessageCard
                    title="No routes to export"
                    message="A GPX file holds recorded routes, and none of your hikes has one yet."
                >
                    <Button
                        label="Export CSV summary"
                        icon="table"
                        onPress={() => navigation.navigate('CsvExport')}
                    />
                </MessageCard>
            </ScrollContent>
        );
    }
    return (
        <>
            <View style={styles.scopeControl}>
                <SegmentedControl options={SCOPES} value={scope} onChange={setScope} />
            </View>
            {scope === 'one' ? (
                <ExportHikeList hikes={hikes} onSelect={onSelectHike} />
            ) : (
                <ScrollContent>
                    <GpxExportForm allHikes={hikes} selectedHike={null} />
                </ScrollContent>
            )}
        </>
    );
}

/** Exports the hike of the `hikeId` parameter. Without one, the hiker chooses. */
export function GpxExportScreen({ navigation, route }: RootScreenProps<'GpxExport'>): ReactElement {
    return (
        <ExportFrame
            title="Export as GPX"
            renderContent={(hikes) => (
                <GpxExportContent
                    hikes={hikes}
                    hikeId={route.params.hikeId}
                    onSelectHike={(hikeId) => navigation.push('GpxExport', { hikeId })}
                />
            )}
        />
    );
}
