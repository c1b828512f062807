import { useMemo, useState } from 'react';

import { formatCount } from '../../domain/format';
import { getRecordedTiming, type GpxFileReview, type GpxSelection } from '../../domain/gpx/review';
import {
    EMPTY_TIMING_INPUT,
    parseTimingInput,
    type TimingInput,
} from '../../domain/gpx/timingInput';
import {
    buildSection,
    isNewHike,
    listHikeItems,
    listProblemItems,
    listWaypointItems,
    type ReviewItem,
} from './reviewItems';

export interface ReviewForm {
    items: ReviewItem[];
    selectedKeys: ReadonlySet<string>;
    hasTimingInput: boolean;
    /** The selected hikes that have a timing, and the selected waypoints. */
    selection: GpxSelection;
    /** The selected hikes whose date or duration is missing or invalid. */
    incompleteKeys: string[];
    getTimingInput: (key: string) => TimingInput;
    setTimingInput: (key: string, input: TimingInput) => void;
    setSelected: (keys: string[], isSelected: boolean) => void;
    /** Takes the items that are stored off the list. */
    removeItems: (keys: string[]) => void;
}

/** New hikes start selected. Waypoints do only when the files have nothing else. */
function listInitialKeys(reviews: GpxFileReview[]): string[] {
    const hikeItems = listHikeItems(reviews);
    const items =
        hikeItems.length > 0
            ? hikeItems.filter(({ hike }) => isNewHike(hike))
            : listWaypointItems(reviews);
    return items.map(({ key }) => key);
}

export function useReviewForm(reviews: GpxFileReview[]): ReviewForm {
    const [selectedKeys, setSelectedKeys] = useState(() => new Set(listInitialKeys(reviews)));
    const [removedKeys, setRemovedKeys] = useState(new Set<string>());
    const [timingInputs, setTimingInputs] = useState<Record<string, TimingInput>>({});

    const { hikes, waypoints, items } = useMemo(() => {
        const isListed = ({ key }: ReviewItem): boolean => !removedKeys.has(key);
        const hikes = listHikeItems(reviews).filter(isListed);
        const waypoints = listWaypointItems(reviews).filter(isListed);
        const newHikes = hikes.filter(({ hike }) => isNewHike(hike));
        const items = [
            ...buildSection('problems', 'Can’t be imported', listProblemItems(reviews)),
            ...buildSection('hikes', `${formatCount(hikes.length, 'hike')} found`, hikes, newHikes),
            ...buildSection('waypoints', 'Save as places', waypoints, waypoints),
        ];
        return { hikes, waypoints, items };
    }, [reviews, removedKeys]);

    const getTimingInput = (key: string): TimingInput => timingInputs[key] ?? EMPTY_TIMING_INPUT;
    const isSelected = ({ key }: ReviewItem): boolean => selectedKeys.has(key);
    const selectedHikes = hikes.filter(isSelected).map(({ key, hike }) => ({
        hike,
        timing: getRecordedTiming(hike) ?? parseTimingInput(getTimingInput(key)).timing,
    }));

    return {
        items,
        selectedKeys,
        hasTimingInput: hikes.some(({ key }) => key in timingInputs),
        selection: {
            hikes: selectedHikes.flatMap(({ hike, timing }) => (timing ? [{ hike, timing }] : [])),
            waypoints: waypoints.filter(isSelected).map(({ spot }) => spot),
        },
        incompleteKeys: selectedHikes.filter(({ timing }) => !timing).map(({ hike }) => hike.key),
        getTimingInput,
        setTimingInput: (key, input) => setTimingInputs((inputs) => ({ ...inputs, [key]: input })),
        setSelected: (keys, isNowSelected) =>
            setSelectedKeys((previousKeys) => {
                const nextKeys = new Set(previousKeys);
                keys.forEach((key) => (isNowSelected ? nextKeys.add(key) : nextKeys.delete(key)));
                return nextKeys;
            }),
        removeItems: (keys) =>
            setRemovedKeys((previousKeys) => new Set([...previousKeys, ...keys])),
    };
}
