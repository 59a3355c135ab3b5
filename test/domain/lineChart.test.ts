import {
  buildAreaPath,
  buildLinePath,
  downsampleSeries,
  findNearestIndex,
  projectSamples,
} from '../../src/domain/lineChart';

const frame = {width: 120, height: 60, inset: 10};

describe('downsampleSeries', () => {
  it.each([
    [
      [9, 1, 3, 5, 7, 0],
      [9, 2, 6, 0],
    ],
    [
      [9, 0],
      [9, 0],
    ],
    [[9], [9]],
    [[], []],
  ])('reduces %j to %j with two buckets', (values, expected) => {
    const samples = values.map((value, time) => ({time, value}));

    expect(downsampleSeries(samples, 2).map(({value}) => value)).toEqual(
      expected,
    );
  });
});

describe('projectSamples', () => {
  it('spans the frame inside its inset, with the highest value at the top', () => {
    const samples = [
      {time: 0, value: 1},
      {time: 10, value: 3},
      {time: 40, value: 2},
    ];

    expect(projectSamples(samples, frame)).toEqual([
      {x: 10, y: 50},
      {x: 35, y: 10},
      {x: 110, y: 30},
    ]);
  });

  it('puts flat data at half height', () => {
    const samples = [0, 1].map(time => ({time, value: 0.1}));

    expect(projectSamples(samples, frame).map(({y}) => y)).toEqual([30, 30]);
  });

  it('puts a single sample at the end of the time axis', () => {
    expect(projectSamples([{time: 5, value: 0.1}], frame)).toEqual([
      {x: 110, y: 30},
    ]);
  });
});

describe('buildLinePath', () => {
  it('levels off at a peak instead of overshooting it', () => {
    const points = [
      {x: 0, y: 50},
      {x: 30, y: 10},
      {x: 60, y: 20},
    ];

    expect(buildLinePath(points, frame)).toBe(
      'M0.0 50.0C10.0 50.0 20.0 10.0 30.0 10.0C40.0 10.0 50.0 20.0 60.0 20.0',
    );
  });

  it.each([[[]], [[{x: 110, y: 30}]]])(
    'draws a horizontal line for the points %j',
    points => {
      expect(buildLinePath(points, frame)).toBe('M10 30H110');
    },
  );
});

describe('buildAreaPath', () => {
  it('closes the line along the bottom edge', () => {
    expect(buildAreaPath('M10 30L110 30', frame)).toBe('M10 30L110 30V60H10Z');
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-20, 0],
    [40, 1],
    [500, 2],
  ])('maps x = %d to index %d', (touchX, expected) => {
    const points = [10, 60, 110].map(x => ({x, y: 0}));

    expect(findNearestIndex(points, touchX)).toBe(expected);
  });
});
