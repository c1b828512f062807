import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, SCREEN_MARGIN, SHEET_RADIUS, TOUCH_SIZE } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    fill: { flex: 1 },
    inlineMap: { height: 240 },
    expandButton: { position: 'absolute', top: 10, right: 10 },

    fullScreenMap: { flex: 1, marginBottom: -SHEET_RADIUS },
    mapControls: {
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        flexDirection: 'row',
        gap: 8,
        pointerEvents: 'box-none',
    },
    mapTitleSlot: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
    mapTitle: {
        height: TOUCH_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: 14,
        borderRadius: 12,
        backgroundColor: colors.surface,
    },
    dock: {
        flexGrow: 0,
        minHeight: SHEET_RADIUS,
        maxHeight: '58%',
        borderTopLeftRadius: SHEET_RADIUS,
        borderTopRightRadius: SHEET_RADIUS,
        backgroundColor: colors.surface,
    },

    cardHeading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: 8,
    },
    rows: { gap: 8 },
    splitRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    rightAligned: { textAlign: 'right' },
    barTrack: { flex: 1, minWidth: 24 },
    bar: { height: 12, minWidth: 12, borderRadius: 6, backgroundColor: colors.tint },
    filledTrack: { height: 12, borderRadius: 6, backgroundColor: colors.background },
    footer: { marginVertical: -8 },
    item: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
    itemText: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
    },
    shrink: { flexShrink: 1 },
    badge: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 10,
        backgroundColor: colors.background,
    },
    zone: { gap: 4 },
}));
