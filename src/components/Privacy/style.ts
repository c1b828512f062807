import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, CARD_RADIUS } from '../../theme/metrics';

export const useStyles = createStyleHook((colors) => ({
    fill: { flex: 1 },
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: CARD_GAP,
        padding: 16,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.slate,
    },
    statement: { padding: 20, backgroundColor: colors.slate },
    promises: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
    promise: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    footnote: { marginTop: -4 },
}));
