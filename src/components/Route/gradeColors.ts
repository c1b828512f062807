import type { GradeBand } from '../../domain/insights/grade';
import type { ColorName } from '../../theme/colors';

export const GRADE_COLORS: Record<GradeBand, ColorName> = {
    gentle: 'gradeGentle',
    steep: 'gradeSteep',
    verySteep: 'gradeVerySteep',
};
