import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, SCREEN_MARGIN, TOUCH_SIZE } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    summaryCard: { gap: 16, backgroundColor: colors.slate },
    summaryHeader: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
    summaryIcon: {
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 24,
        backgroundColor: colors.mint,
    },
    flexibleText: { flex: 1 },
    footnote: { textAlign: 'center', paddingHorizontal: 8 },
    scopeControl: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
    searchField: { paddingBottom: CARD_GAP },
    reminder: { flexDirection: 'row', alignItems: 'center' },
    reminderBody: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: CARD_GAP,
        paddingLeft: 16,
        paddingVertical: 10,
    },
}));
