import { clampZoom, fitImage, NO_ZOOM, scaleZoom } from './zoom';

const page = { width: 400, height: 800 };
const image = fitImage({ width: 4000, height: 3000 }, page);

test('fits a landscape image to the width of the page', () => {
    expect(image).toEqual({ width: 400, height: 300 });
});

test('keeps the point under the focus in place', () => {
    expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 400 }, page)).toEqual({ scale: 2, x: -100, y: 0 });
});

test.each([
    [0.5, 1],
    [100, 8],
])('limits a factor of %d to a scale of %d', (factor, scale) => {
    expect(scaleZoom(NO_ZOOM, factor, { x: 0, y: 0 }, page).scale).toBe(scale);
});

test('stops a pan at the edge of the image, and centres an axis that fits', () => {
    expect(clampZoom({ scale: 2, x: 500, y: 90 }, image, page)).toEqual({ scale: 2, x: 200, y: 0 });
});
