import { createStyleHook } from '../../../theme/createStyleHook';
import { CARD_GAP, CARD_RADIUS, SCREEN_MARGIN, SHEET_RADIUS } from '../../../theme/metrics';

/** The tab bar's rounded corners overlap the screen. */
export const TAB_BAR_OVERLAP = CARD_RADIUS;

export const useStyles = createStyleHook((colors) => ({
    screen: { flex: 1, backgroundColor: colors.mapLand },
    overlay: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        pointerEvents: 'box-none',
    },
    controls: {
        flex: 1,
        gap: 8,
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: TAB_BAR_OVERLAP + CARD_GAP,
        pointerEvents: 'box-none',
    },
    raised: { borderRadius: CARD_RADIUS, boxShadow: colors.mapControlShadow },
    controlRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        pointerEvents: 'box-none',
    },
    buttonRow: { flexDirection: 'row', gap: 8 },
    hint: {
        alignSelf: 'center',
        paddingHorizontal: 14,
        paddingVertical: 8,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.slate,
        pointerEvents: 'none',
    },
    centeredText: { textAlign: 'center' },
    results: { flexShrink: 1 },
    resultsHeading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP },
    resultsMessage: { padding: SCREEN_MARGIN },
    failure: { gap: 4, padding: SCREEN_MARGIN },
    failureButton: { marginTop: 8 },
    sheetBackground: {
        borderRadius: 0,
        borderTopLeftRadius: SHEET_RADIUS,
        borderTopRightRadius: SHEET_RADIUS,
        backgroundColor: colors.surface,
        boxShadow: colors.mapControlShadow,
    },
    sheetHandle: { width: 36, backgroundColor: colors.divider },
    sheetContent: {
        gap: CARD_GAP,
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: TAB_BAR_OVERLAP + SCREEN_MARGIN,
    },
    sheetHeader: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
    sheetTitle: { flex: 1, gap: 2 },
    sheetClose: { alignSelf: 'flex-start', marginRight: -10 },
    sheetRows: { marginHorizontal: -SCREEN_MARGIN },
}));
