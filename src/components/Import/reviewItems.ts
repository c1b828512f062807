import partition from 'lodash/partition';

import type { GpxFileReview, GpxHike } from '../../domain/gpx/review';
import type { Spot } from '../../domain/place';

export interface HikeItem {
    type: 'hike';
    key: string;
    hike: GpxHike;
    fileName: string;
}

export interface WaypointItem {
    type: 'waypoint';
    key: string;
    spot: Spot;
}

interface ProblemItem {
    type: 'problem';
    key: string;
    title: string;
    message: string;
}

export interface HeadingItem {
    type: 'heading';
    key: string;
    title: string;
    /** The keys that its "Select all" action selects. */
    selectableKeys: string[];
}

export type ReviewItem = HikeItem | WaypointItem | ProblemItem | HeadingItem;

export function isNewHike({ journalMatch, isRepeat }: GpxHike): boolean {
    return !journalMatch && !isRepeat;
}

export function listProblemItems(reviews: GpxFileReview[]): ProblemItem[] {
    return reviews
        .flatMap(({ fileName, errorMessage, refusedTracks }) =>
            errorMessage
                ? [{ title: fileName, message: errorMessage }]
                : refusedTracks.map(({ title, message }) => ({
                      title: `“${title}” in ${fileName}`,
                      message,
                  })),
        )
        .map((problem, index) => ({ type: 'problem', key: `problem-${index}`, ...problem }));
}

/** New hikes come first, so that they are not lost among duplicates. */
export function listHikeItems(reviews: GpxFileReview[]): HikeItem[] {
    const items = reviews.flatMap(({ fileName, hikes }) =>
        hikes.map((hike): HikeItem => ({ type: 'hike', key: hike.key, hike, fileName })),
    );
    return partition(items, ({ hike }) => isNewHike(hike)).flat();
}

export function listWaypointItems(reviews: GpxFileReview[]): WaypointItem[] {
    return reviews
        .flatMap(({ waypoints }) => waypoints)
        .map((spot, index) => ({ type: 'waypoint', key: `waypoint-${index}`, spot }));
}

/** Puts a heading above `items`. A section without items has no heading. */
export function buildSection(
    key: string,
    title: string,
    items: ReviewItem[],
    selectableItems: ReviewItem[] = [],
): ReviewItem[] {
    const selectableKeys = selectableItems.map((item) => item.key);
    return items.length > 0 ? [{ type: 'heading', key, title, selectableKeys }, ...items] : [];
}
