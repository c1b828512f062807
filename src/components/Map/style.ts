import { createStyleHook } from '../../theme/createStyleHook';

export const ROUTE_WIDTH = 3.5;
export const ROUTE_CASING_WIDTH = 6.5;
export const DIMMED_ROUTE_OPACITY = 0.35;

export const useStyles = createStyleHook((colors) => ({
    frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
    placeMap: { height: 190 },
    placeMapButton: { position: 'absolute', top: 10, right: 10 },
}));
