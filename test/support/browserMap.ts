import type { Page } from 'playwright-core';

import type { Point } from '../../src/domain/map/types';
import { getField, openTab, pressButton } from './browser';

const LONG_PRESS_MS = 800;
const ZOOM_ANIMATION_MS = 450;

export async function openMapTab(page: Page): Promise<void> {
    await openTab(page, 'Map');
    await page.getByRole('button', { name: 'Zoom in' }).waitFor();
}

export function searchMap(page: Page, text: string): Promise<void> {
    return getField(page, 'Search summits, huts, lakes').fill(text);
}

export function longPressMap(page: Page, { x, y }: Point): Promise<void> {
    return page.mouse.click(x, y, { delay: LONG_PRESS_MS });
}

export async function zoomOut(page: Page, stepCount: number): Promise<void> {
    for (let step = 0; step < stepCount; step++) {
        await pressButton(page, 'Zoom out');
        await page.waitForTimeout(ZOOM_ANIMATION_MS);
    }
}

/** Taps the drawn routes at a third of their length. */
export async function tapRoute(page: Page): Promise<void> {
    const routes = page.locator('[data-testid="map-routes"][d^="M"]').last();
    const { x, y } = await routes.evaluate((path: SVGPathElement) => {
        const point = path.getPointAtLength(path.getTotalLength() / 3);
        const screenPoint = point.matrixTransform(path.getScreenCTM() ?? undefined);
        return { x: screenPoint.x, y: screenPoint.y };
    });
    await page.mouse.click(x, y);
}
