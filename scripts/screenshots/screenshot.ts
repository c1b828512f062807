import type { Page } from 'playwright-core';

/** One visit to the preview, which saves a picture at each state that it passes. */
export interface ScreenshotTour {
    name: string;
    scenario: string;
    /** `capture(state)` writes `NAME-STATE.light.png` and `NAME-STATE.dark.png`. */
    visitStates(page: Page, capture: (stateName: string) => Promise<void>): Promise<void>;
}
