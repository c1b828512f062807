import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, TOUCH_SIZE } from '../../theme/metrics';

export const useStyles = createStyleHook(() => ({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingLeft: 16,
        paddingRight: 2,
        paddingVertical: 10,
    },
    badge: { height: TOUCH_SIZE, justifyContent: 'center', marginRight: CARD_GAP },
    content: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 6,
    },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
    fullWidthText: { width: '100%' },
    answerMark: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    hikeHeading: { paddingTop: 16, paddingBottom: 8 },
}));
