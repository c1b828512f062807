import round from 'lodash/round';
import { unparse } from 'papaparse';

import { formatIsoDate } from '../formatDate';
import type { ExportableHike } from './types';

const COLUMNS = ['date', 'title', 'distance_km', 'duration_min', 'ascent_m'];

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. Papa Parse prefixes it with an apostrophe. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

export function formatCsv(hikes: ExportableHike[]): string {
    const rows = hikes.map((hike) => [
        formatIsoDate(hike.startAt),
        hike.title,
        hike.distanceM === null ? null : round(hike.distanceM / 1000, 3),
        round(hike.durationSec / 60, 1),
        hike.ascentM === null ? null : Math.round(hike.ascentM),
    ]);
    const table = unparse([COLUMNS, ...rows], {
        newline: '\r\n',
        escapeFormulae: FORMULA_PATTERN,
        // Excel splits unquoted text at semicolons in locales with a decimal comma.
        quotes: (value) => typeof value === 'string' && /[;\t]/.test(value),
    });
    return `${BYTE_ORDER_MARK}${table}\r\n`;
}
