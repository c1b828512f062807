import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, CARD_RADIUS, TOUCH_SIZE } from '../../theme/metrics';

export const BAR_CHART_HEIGHT = 164;
/** Room beside the first and the last bar for their labels. */
export const BAR_CHART_INSET = 12;

export const useStyles = createStyleHook((colors) => ({
    navigator: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: -8,
        marginVertical: -4,
    },
    periodButton: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
    periodLabel: { flexShrink: 1, textAlign: 'center', marginLeft: 12 },

    pickerGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
    pickerCell: { width: '25%', padding: 4 },
    pickerOption: {
        minHeight: 56,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 3,
        paddingTop: 8,
        paddingBottom: 2,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.background,
    },
    selectedOption: { backgroundColor: colors.action },
    marker: { width: 6, height: 6, borderRadius: 3 },
    hikingMarker: { backgroundColor: colors.tint },
    selectedMarker: { backgroundColor: colors.onAction },
    legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },

    totalsCard: { backgroundColor: colors.slate },
    headline: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        columnGap: 8,
        rowGap: 8,
    },
    change: {
        flexShrink: 1,
        marginTop: 2,
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: 14,
        backgroundColor: colors.mint,
    },
    totals: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        rowGap: CARD_GAP,
        marginRight: -8,
    },
    total: { minWidth: 0 },
    halfWidthTotal: { minWidth: '50%' },
    stackedValue: { width: '100%' },

    chartBody: { padding: 16, paddingTop: 12, paddingBottom: 12, gap: 4 },
    barChart: { height: BAR_CHART_HEIGHT, marginHorizontal: -BAR_CHART_INSET },
    barTargets: {
        position: 'absolute',
        inset: 0,
        flexDirection: 'row',
        paddingHorizontal: BAR_CHART_INSET,
    },
    barTarget: { flex: 1 },
    selectionHeading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 8,
        paddingHorizontal: 16,
        paddingTop: CARD_GAP,
        paddingBottom: 4,
    },
    emptySelection: { paddingHorizontal: 16, paddingBottom: 16 },

    calendarBody: { padding: 16 },
    week: { flexDirection: 'row' },
    weekday: { flex: 1, textAlign: 'center', paddingBottom: 4 },
    dayCell: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    hikingDay: {
        backgroundColor: colors.tint,
        width: 34,
        height: 34,
        borderRadius: 17,
        alignItems: 'center',
        justifyContent: 'center',
    },
    selectedDay: { backgroundColor: colors.text },
    yearGrid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        rowGap: CARD_GAP,
    },
    miniMonth: { width: '22%', gap: 4 },
    miniMonthGrid: { aspectRatio: 7 / 6 },
}));
