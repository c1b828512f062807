import { StyleSheet } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';

export const COVER_HEIGHT = 340;
const COVER_OVERLAP = 64;

export const useStyles = createStyleHook((colors) => ({
    cover: { height: COVER_HEIGHT, overflow: 'hidden', backgroundColor: colors.divider },
    content: { marginTop: -COVER_OVERLAP },
    header: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        zIndex: 1,
        pointerEvents: 'box-none',
    },
    headerBackground: {
        ...StyleSheet.absoluteFill,
        backgroundColor: colors.background,
        pointerEvents: 'none',
    },
    statusBarScrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    blocksTouches: { pointerEvents: 'auto' },
    passesTouches: { pointerEvents: 'box-none' },
    halfWidthStat: { minWidth: '50%' },
    statDivider: { height: 1, backgroundColor: colors.divider },
}));
