import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import type { ExportableHike } from '../../domain/export/types';
import { formatCount, getAltitudeQuantity, getDistanceQuantity } from '../../domain/format';
import { useCsvExportTask } from '../../store/backup.store';
import { useUnits } from '../../store/settings.store';
import { ScrollContent } from '../Common/Screen';
import { ExportFrame } from './ExportFrame';
import { NoteCard } from './NoteCard';
import { OutputActions } from './OutputActions';
import { buildCountStat, SummaryCard } from './SummaryCard';

function CsvExportForm({ hikes }: { hikes: ExportableHike[] }): ReactElement {
    const units = useUnits();
    const task = useCsvExportTask();
    const sumKnownValues = (field: 'distanceM' | 'ascentM'): number | null =>
        hikes.some((hike) => hike[field] !== null)
            ? sumBy(hikes, (hike) => hike[field] ?? 0)
            : null;
    return (
        <ScrollContent>
            <SummaryCard
                icon="table"
                title="All your hikes"
                subtitle="For Excel, Numbers or any spreadsheet"
                stats={[
                    buildCountStat(hikes.length, 'Hike'),
                    {
                        label: 'Distance',
                        quantity: getDistanceQuantity(sumKnownValues('distanceM'), units),
                    },
                    {
                        label: 'Elevation gain',
                        quantity: getAltitudeQuantity(sumKnownValues('ascentM'), units),
                    },
                ]}
            />
            <NoteCard
                icon="table-row"
                title="One row for each hike"
                message="Date, title, distance in kilometres, duration in minutes and elevation gain in metres."
            />
            <OutputActions
                task={task}
                progressTitle="Exporting"
                privacyMessage="Its titles and dates can give away your locations. Anyone who has it can read them."
                formatSuccess={({ exportedCount }) =>
                    `${formatCount(exportedCount, 'hike')} exported`
                }
            />
        </ScrollContent>
    );
}

export function CsvExportScreen(): ReactElement {
    return (
        <ExportFrame
            title="Export as CSV"
            renderContent={(hikes) => <CsvExportForm hikes={hikes} />}
        />
    );
}
