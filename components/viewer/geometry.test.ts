import {
  clampTransform,
  getFittedSize,
  getSwipeTargetIndex,
  MAX_SCALE,
  MIN_SCALE,
  scaleTransform,
} from './geometry';

const viewport = { width: 400, height: 600 };
const layout = { viewport, content: viewport };
const landscapeLayout = { viewport, content: { width: 400, height: 200 } };
const IDENTITY = { scale: 1, x: 0, y: 0 };

describe('getFittedSize', () => {
  test('a wide image fills the width', () => {
    expect(getFittedSize({ width: 2000, height: 1000 }, viewport)).toEqual({
      width: 400,
      height: 200,
    });
  });

  test('a tall image fills the height', () => {
    expect(getFittedSize({ width: 100, height: 300 }, viewport)).toEqual({
      width: 200,
      height: 600,
    });
  });
});

describe('scaleTransform', () => {
  test('zooming about the centre does not move the image', () => {
    expect(scaleTransform(IDENTITY, 2, { x: 200, y: 300 }, layout)).toEqual({
      scale: 2,
      x: 0,
      y: 0,
    });
  });

  test('the image point under the focal point stays there', () => {
    const focalPoint = { x: 300, y: 100 };
    const getImagePoint = ({ scale, x, y }) => ({
      x: (focalPoint.x - viewport.width / 2 - x) / scale,
      y: (focalPoint.y - viewport.height / 2 - y) / scale,
    });
    const initialTransform = { scale: 2, x: 40, y: -60 };

    const transform = scaleTransform(initialTransform, 4, focalPoint, layout);

    expect(getImagePoint(transform)).toEqual(getImagePoint(initialTransform));
  });

  test('zooming past the maximum changes nothing', () => {
    const transform = { scale: MAX_SCALE, x: 40, y: -60 };

    expect(scaleTransform(transform, MAX_SCALE * 2, { x: 0, y: 0 }, layout)).toEqual(transform);
  });

  test('zooming out past the minimum fits and centres the image', () => {
    const transform = scaleTransform({ scale: 3, x: 300, y: 200 }, 0.2, { x: 400, y: 600 }, layout);

    expect(transform).toEqual({ scale: MIN_SCALE, x: 0, y: 0 });
  });
});

describe('clampTransform', () => {
  test('an offset within the bounds is unchanged', () => {
    expect(clampTransform({ scale: 2, x: 150, y: -250 }, layout)).toEqual({
      scale: 2,
      x: 150,
      y: -250,
    });
  });

  test('the edges of the image stop at the edges of the viewport', () => {
    expect(clampTransform({ scale: 2, x: 900, y: -900 }, layout)).toEqual({
      scale: 2,
      x: 200,
      y: -300,
    });
  });

  test('the image stays centred on an axis on which it fits', () => {
    expect(clampTransform({ scale: 2, x: 50, y: 50 }, landscapeLayout)).toEqual({
      scale: 2,
      x: 50,
      y: 0,
    });
  });
});

describe('getSwipeTargetIndex', () => {
  test.each`
    outcome                                     | index | translationX | velocityX | expectedIndex
    ${'a long drag to the left advances'}       | ${1}  | ${-200}      | ${0}      | ${2}
    ${'a long drag to the right goes back'}     | ${1}  | ${200}       | ${0}      | ${0}
    ${'a short, slow drag stays'}               | ${1}  | ${-40}       | ${-50}    | ${1}
    ${'a short, fast drag advances one page'}   | ${0}  | ${-40}       | ${-9000}  | ${1}
    ${'a reversed drag stays'}                  | ${1}  | ${-150}      | ${3000}   | ${1}
    ${'a drag past the centre always advances'} | ${1}  | ${-250}      | ${3000}   | ${2}
    ${'a drag before the first page stays'}     | ${0}  | ${300}       | ${0}      | ${0}
    ${'a drag past the last page stays'}        | ${2}  | ${-300}      | ${0}      | ${2}
  `('$outcome', ({ index, translationX, velocityX, expectedIndex }) => {
    const pager = { index, pageCount: 3, pageWidth: 400 };

    expect(getSwipeTargetIndex({ translationX, velocityX }, pager)).toBe(expectedIndex);
  });
});
