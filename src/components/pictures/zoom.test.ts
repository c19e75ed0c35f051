import { calculateZoom, clampOffset, NO_ZOOM } from "./zoom";

// The fitted picture is 400 by 300.
const LAYOUT = { picture: { width: 1600, height: 1200 }, viewport: { width: 400, height: 800 } };

test("zooming keeps the part under the focal point in place", () => {
  expect(calculateZoom(NO_ZOOM, 4, { x: 300, y: 450 }, LAYOUT)).toEqual({
    scale: 4,
    x: -300,
    y: -150,
  });
});

test("a pan stops at the picture's edges", () => {
  expect(clampOffset({ scale: 4, x: 999, y: -999 }, LAYOUT)).toEqual({ scale: 4, x: 600, y: -200 });
});

test("a picture that is shorter than the viewport stays centred", () => {
  expect(clampOffset({ scale: 2, x: 0, y: 50 }, LAYOUT).y).toBe(0);
});
