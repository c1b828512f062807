import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { buildOutlinePath } from '../../domain/route/thumbnail';
import type { RouteOutline } from '../../domain/route/types';
import { useColors } from '../../providers/ThemeProvider';

const STROKE_MARGIN = 6;

interface RouteThumbnailProps {
    outline: RouteOutline;
    width: number;
    height: number;
    /** Draws one thin stroke, for a badge on a photo. */
    isCompact?: boolean;
}

export const RouteThumbnail = memo(function RouteThumbnail({
    outline,
    width,
    height,
    isCompact,
}: RouteThumbnailProps): ReactElement {
    const colors = useColors();
    const path = buildOutlinePath(outline, width - 2 * STROKE_MARGIN, height - 2 * STROKE_MARGIN);
    const strokeProps = {
        d: path,
        fill: 'none',
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
    } as const;
    return (
        <Svg
            aria-hidden
            width={width}
            height={height}
            viewBox={`${-STROKE_MARGIN} ${-STROKE_MARGIN} ${width} ${height}`}
        >
            {!isCompact && <Path {...strokeProps} stroke={colors.slate} strokeWidth={6.5} />}
            <Path {...strokeProps} stroke={colors.mint} strokeWidth={isCompact ? 1.8 : 3.5} />
        </Svg>
    );
});
