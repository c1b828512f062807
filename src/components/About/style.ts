import { createStyleHook } from '../../theme/createStyleHook';

export const useStyles = createStyleHook(() => ({
    identity: { alignItems: 'center', gap: 4, padding: 24 },
    appIcon: { width: 88, height: 88, marginBottom: 8, borderRadius: 20 },
    centeredText: { textAlign: 'center' },
}));
