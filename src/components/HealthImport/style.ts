import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, SCREEN_MARGIN, TOUCH_SIZE } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    fill: { flex: 1 },
    toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
    listHeader: { gap: CARD_GAP },
    listFooter: { gap: CARD_GAP, paddingTop: CARD_GAP },
    row: {
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: CARD_GAP,
        paddingHorizontal: 16,
        paddingVertical: CARD_GAP,
    },
    dateTile: {
        minWidth: 48,
        paddingVertical: 3,
        paddingHorizontal: 4,
        alignItems: 'center',
        borderRadius: 10,
        backgroundColor: colors.background,
    },
    selectedDateTile: { backgroundColor: colors.action },
    figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    distance: { minWidth: 68 },
    distanceSkeleton: { width: 56, height: 14, borderRadius: 7, backgroundColor: colors.divider },
    explanationRows: { marginHorizontal: -16 },
    rowNote: { marginTop: 2 },
    noticeAction: {
        minHeight: TOUCH_SIZE,
        marginBottom: -CARD_GAP,
        justifyContent: 'center',
        alignSelf: 'flex-start',
    },
}));
