import { StyleSheet } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, CARD_RADIUS, SCREEN_MARGIN } from '../../theme/metrics';

const TILE_GAP = 4;
const centered = { alignItems: 'center', justifyContent: 'center' } as const;

export const useStyles = createStyleHook((colors) => ({
    fill: { flex: 1 },
    overlay: { ...StyleSheet.absoluteFill, ...centered },
    dimmed: { backgroundColor: colors.backdrop },
    thumbnail: { flex: 1, backgroundColor: colors.divider },
    playBadge: {
        ...centered,
        width: 36,
        height: 36,
        borderRadius: 18,
        backgroundColor: colors.scrim,
    },
    badge: {
        position: 'absolute',
        paddingHorizontal: 6,
        paddingVertical: 1,
        borderRadius: 6,
        backgroundColor: colors.scrim,
    },
    durationBadge: { right: 6, bottom: 6 },
    coverBadge: { left: 6, top: 6 },
    selectionMark: {
        ...centered,
        position: 'absolute',
        top: 6,
        right: 6,
        width: 26,
        height: 26,
        borderRadius: 13,
        borderWidth: 2,
        borderColor: colors.onSlate,
        backgroundColor: colors.shadow,
    },
    selectedMark: { backgroundColor: colors.mint },

    mosaic: {
        aspectRatio: 1.69,
        flexDirection: 'row',
        gap: TILE_GAP,
        borderRadius: CARD_RADIUS,
        overflow: 'hidden',
    },
    mosaicLead: { flex: 2 },
    mosaicColumn: { flex: 1, gap: TILE_GAP },

    gridContent: { paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2 },
    gridHeader: { gap: CARD_GAP, paddingHorizontal: TILE_GAP / 2, paddingBottom: 8 },
    gridCell: { aspectRatio: 1, padding: TILE_GAP / 2 },
    gridTile: { flex: 1, borderRadius: 8, overflow: 'hidden' },

    failure: { flexDirection: 'row', gap: CARD_GAP },
    batchIntro: { gap: 4 },
    batchGroup: { marginTop: CARD_GAP },
    strip: { gap: TILE_GAP, paddingHorizontal: 16, paddingBottom: 16 },
    stripTile: { width: 76, height: 76, borderRadius: 8, overflow: 'hidden' },
    rowTile: { width: 48, height: 48, borderRadius: 8, overflow: 'hidden' },
    excluded: { opacity: 0.35 },
}));
