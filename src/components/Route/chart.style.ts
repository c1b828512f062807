import { createStyleHook } from '../../theme/createStyleHook';
import { TOUCH_SIZE } from '../../theme/metrics';

export const CHART_HEIGHT = 156;
export const PLACE_MARKER_SIZE = 20;

export const useChartStyles = createStyleHook((colors) => ({
    panel: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12, gap: 4 },
    noCharts: { padding: 16, textAlign: 'center' },
    readout: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 4 },
    widthSpacer: { height: 0, opacity: 0 },
    smallText: { fontSize: 12, lineHeight: 16 },
    chart: { height: CHART_HEIGHT },
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    placeMarker: {
        position: 'absolute',
        width: PLACE_MARKER_SIZE,
        height: PLACE_MARKER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: PLACE_MARKER_SIZE / 2,
        borderWidth: 1,
        borderColor: colors.surface,
    },
    photoStrip: { height: TOUCH_SIZE },
    photoTarget: {
        position: 'absolute',
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    photo: { width: 36, height: 36, borderRadius: 8, overflow: 'hidden' },
    photoCount: {
        position: 'absolute',
        top: 0,
        right: 0,
        minWidth: 17,
        paddingHorizontal: 4,
        alignItems: 'center',
        borderRadius: 9,
        backgroundColor: colors.action,
    },
    photoCountText: { fontSize: 11, lineHeight: 17 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    legendSwatch: { width: 12, height: 4, borderRadius: 2 },
}));
