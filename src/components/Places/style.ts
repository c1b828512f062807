import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP } from '../../theme/metrics';

export const useStyles = createStyleHook(() => ({
    filters: { gap: 8 },
    noMatch: { paddingTop: CARD_GAP },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
    titleText: { flex: 1 },
    visitCount: { minWidth: '22%' },
}));
