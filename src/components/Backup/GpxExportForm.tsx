import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import type { ExportableHike, ExportResult } from '../../domain/export/types';
import { formatCount, getDistanceQuantity } from '../../domain/format';
import { formatShortDate } from '../../domain/formatDate';
import { useGpxExportTask } from '../../store/backup.store';
import { useUnits } from '../../store/settings.store';
import { NoteCard } from './NoteCard';
import { OutputActions } from './OutputActions';
import { buildCountStat, SummaryCard } from './SummaryCard';

interface GpxExportFormProps {
    allHikes: ExportableHike[];
    /** Null exports every hike. */
    selectedHike: ExportableHike | null;
}

function formatSuccess({ exportedCount, skippedCount }: ExportResult): string {
    const message = `${formatCount(exportedCount, 'hike')} exported`;
    return skippedCount > 0 ? `${message} · ${skippedCount} had no route` : message;
}

export function GpxExportForm({ allHikes, selectedHike }: GpxExportFormProps): ReactElement {
    const units = useUnits();
    const task = useGpxExportTask();
    const hikes = selectedHike ? [selectedHike] : allHikes;
    const routedHikes = hikes.filter((hike) => hike.pointCount > 0);
    const skippedCount = hikes.length - routedHikes.length;
    const distanceM = sumBy(routedHikes, (hike) => hike.distanceM ?? 0);
    const hikeId = selectedHike?.id ?? null;

    return (
        <>
            <SummaryCard
                icon="map-marker-path"
                title={selectedHike?.title ?? 'All your routes'}
                subtitle={
                    selectedHike
                        ? formatShortDate(selectedHike.startAt)
                        : 'For map apps and GPS devices'
                }
                stats={[
                    buildCountStat(routedHikes.length, 'Route'),
                    { label: 'Distance', quantity: getDistanceQuantity(distanceM || null, units) },
                    buildCountStat(sumBy(routedHikes, 'pointCount'), 'Point'),
                ]}
            />
            {skippedCount > 0 && (
                <NoteCard
                    icon="map-marker-off-outline"
                    title={`${formatCount(skippedCount, 'hike has', 'hikes have')} no route`}
                    message="A GPX file can only hold recorded routes. A backup holds every hike."
                />
            )}
            <OutputActions
                task={{ ...task, start: (destination) => task.start({ hikeId, destination }) }}
                progressTitle="Exporting"
                privacyMessage="It holds your exact locations and times, your heart rate and linked places. Anyone who has it can read them. Notes and photos are left out."
                formatSuccess={formatSuccess}
            />
        </>
    );
}
