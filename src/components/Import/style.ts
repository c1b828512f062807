import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    fill: { flex: 1 },
    cardItem: { paddingBottom: CARD_GAP },
    trackHeader: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
    thumbnail: { padding: 4, borderRadius: 10, backgroundColor: colors.mapLand },
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: CARD_GAP,
        paddingVertical: 10,
        borderRadius: 10,
        backgroundColor: colors.background,
    },
}));
