import { Dimensions } from 'react-native';

interface Fiber {
    return: Fiber | null;
    memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
/** The number of fibers from a DOM element up to the component that set its text props. */
const FIBER_DEPTH = 6;

/** react-native-web drops the font scaling props, so this reads them from React's tree. */
function getMaxScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber: Fiber | null = fiberEntry?.[1] ?? null;
    for (let depth = 0; fiber && depth < FIBER_DEPTH; depth++, fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) {
            return 1;
        }
        if (fiber.memoizedProps?.maxFontSizeMultiplier) {
            return fiber.memoizedProps.maxFontSizeMultiplier;
        }
    }
    const parentText = element.parentElement?.closest<HTMLElement>(TEXT_SELECTOR);
    return parentText ? getMaxScale(parentText) : Infinity;
}

/** react-native-web always reports a font scale of 1, and resets it on each resize. */
function reportFontScale(fontScale: number): void {
    const setFontScale = (): void => {
        Dimensions.get('window').fontScale = fontScale;
    };
    setFontScale();
    Dimensions.addEventListener('change', setFontScale);
}

/** Enlarges text as the system's font size setting does on a phone. */
export function emulateFontScale(fontScale: number): void {
    if (fontScale === 1) {
        return;
    }
    reportFontScale(fontScale);
    const scaledElements = new WeakSet<Element>();
    new MutationObserver(() => {
        const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
            (element) => !scaledElements.has(element),
        );
        // Every size is read before any is written, because nested text inherits its size.
        const sizes = elements.map((element) => {
            const { fontSize, lineHeight } = getComputedStyle(element);
            return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        });
        elements.forEach((element, index) => {
            const scale = Math.min(fontScale, getMaxScale(element));
            element.style.fontSize = `${sizes[index].fontSize * scale}px`;
            element.style.lineHeight = `${sizes[index].lineHeight * scale}px`;
            scaledElements.add(element);
        });
    }).observe(document.body, { childList: true, subtree: true });
}
