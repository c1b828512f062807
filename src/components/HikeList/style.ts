import { StyleSheet } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    totals: { flexShrink: 1, textAlign: 'right', marginRight: 4 },
    listHeader: { gap: CARD_GAP },
    listFooter: { paddingTop: CARD_GAP },
    addButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    addButton: { flexGrow: 1, maxWidth: '100%' },
    cardGap: { height: CARD_GAP },
    cover: { height: 176, overflow: 'hidden', backgroundColor: colors.divider },
    routeCover: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        // Keeps the route clear of the places pill.
        paddingTop: 28,
        backgroundColor: colors.mapLand,
    },
    routeBadge: {
        position: 'absolute',
        right: 10,
        bottom: 10,
        borderRadius: 10,
        backgroundColor: colors.scrim,
    },
    placesPill: {
        position: 'absolute',
        left: 10,
        top: 10,
        maxWidth: '85%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: CARD_GAP,
        paddingVertical: 5,
        borderRadius: 999,
        backgroundColor: colors.scrim,
    },
    cardBody: { paddingHorizontal: 16, paddingTop: CARD_GAP, paddingBottom: 14 },
    cardTitle: { marginBottom: 6 },
    shrinkingText: { flexShrink: 1 },
    privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
}));
