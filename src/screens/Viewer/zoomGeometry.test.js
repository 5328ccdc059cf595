import { MAX_SCALE, NO_ZOOM, panBy, scaleAt } from './zoomGeometry';

const PANE_SIZE = { width: 400, height: 200 };

describe('scaleAt', () => {
  it('keeps the top left corner still when it is the focal point', () => {
    expect(scaleAt(NO_ZOOM, 3, { x: 0, y: 0 }, PANE_SIZE)).toEqual({
      scale: 3,
      x: 400,
      y: 200,
    });
  });

  it('gives the same zoom in two steps as in one', () => {
    const point = { x: 120, y: 150 };

    const zoom = scaleAt(
      scaleAt(NO_ZOOM, 2, point, PANE_SIZE),
      2,
      point,
      PANE_SIZE,
    );

    expect(zoom).toEqual(scaleAt(NO_ZOOM, 4, point, PANE_SIZE));
  });

  it.each([
    [100, MAX_SCALE],
    [0.1, 1],
  ])('limits the factor %d to the scale %d', (factor, expectedScale) => {
    expect(scaleAt(NO_ZOOM, factor, { x: 0, y: 0 }, PANE_SIZE).scale).toBe(
      expectedScale,
    );
  });
});

describe('panBy', () => {
  it('stops at the edges of the content', () => {
    expect(
      panBy({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, PANE_SIZE),
    ).toEqual({ scale: 2, x: 200, y: -100 });
  });
});
