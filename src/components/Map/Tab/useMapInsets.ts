import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapInsets } from '../../../domain/map/types';
import type { Selection } from './selection';
import { TAB_BAR_OVERLAP } from './style';

/** The search field and the row of controls below it. */
const CONTROLS_HEIGHT = 112;
const FILTER_HEIGHT = 52;
/** At a font scale of 1. The map fits a selection before its sheet has been measured. */
const ESTIMATED_SHEET_HEIGHTS = { hike: 210, place: 160, spot: 160, pin: 160, cluster: 210 };

type SheetType = Selection['type'];

/** Returns the edges of the map that the tab's controls and its sheet cover. */
export function useMapInsets(
    sheetType: SheetType | null,
    hasFilter: boolean,
): { insets: MapInsets; setSheetHeight: (height: number) => void } {
    const { fontScale } = useWindowDimensions();
    const [sheetHeights, setSheetHeights] = useState<Partial<Record<SheetType, number>>>({});
    const top = useSafeAreaInsets().top + CONTROLS_HEIGHT + (hasFilter ? FILTER_HEIGHT : 0);
    const bottom = sheetType
        ? (sheetHeights[sheetType] ?? ESTIMATED_SHEET_HEIGHTS[sheetType] * fontScale)
        : TAB_BAR_OVERLAP;
    return {
        insets: useMemo(() => ({ top, bottom }), [top, bottom]),
        setSheetHeight: (height) =>
            sheetType && setSheetHeights({ ...sheetHeights, [sheetType]: height }),
    };
}
