import { useState } from 'react';

import { fitCamera } from '../../domain/map/camera';
import type { Camera, Size } from '../../domain/map/types';
import type { MapViewProps } from '../../ports/mapView';

/**
 * Returns the camera that fits `focusBounds`. Its identity changes only when the map must move:
 * new insets never move a map, and a new size moves only a map that the hiker cannot pan.
 */
export function useFocusCamera(
    { focusBounds, focusZoom, insets, isInteractive }: MapViewProps,
    size: Size,
    fitInsets = insets,
): Camera {
    const [focus, setFocus] = useState(() => ({
        focusBounds,
        size,
        camera: fitCamera(focusBounds, size, fitInsets, focusZoom),
    }));
    if (focus.focusBounds !== focusBounds || (!isInteractive && focus.size !== size)) {
        setFocus({ focusBounds, size, camera: fitCamera(focusBounds, size, fitInsets, focusZoom) });
    }
    return focus.camera;
}
