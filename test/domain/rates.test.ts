import {
  getRateChange,
  getRatesRefetchDelay,
  listRateAxisLabels,
  listTimeAxisValues,
} from '../../src/domain/rates';

function buildTicks(rates: string[]) {
  return rates.map((rate, index) => ({
    at: new Date(index * 1000).toISOString(),
    rate,
  }));
}

describe('getRateChange', () => {
  it.each([
    [['0.1000', '0.0500', '0.1043'], 'up', '4.3'],
    [['0.1000', '0.0986'], 'down', '1.4'],
    [['0.1000', '0.1000'], 'flat', '0.0'],
    [['0.1000'], 'flat', '0.0'],
    [[], 'flat', '0.0'],
  ])('reads %j as %s by %s percent', (rates, trend, percent) => {
    expect(getRateChange(buildTicks(rates))).toEqual({trend, percent});
  });
});

describe('listRateAxisLabels', () => {
  it('labels the high, the middle and the low', () => {
    const series = {
      rate: '0.1200',
      ticks: buildTicks(['0.1000', '0.1300', '0.1200']),
    };

    expect(listRateAxisLabels(series)).toEqual(['0.1300', '0.1150', '0.1000']);
  });

  it('labels only the middle without ticks', () => {
    expect(listRateAxisLabels({rate: '0.1000', ticks: []})).toEqual([
      '',
      '0.1000',
      '',
    ]);
  });
});

describe('listTimeAxisValues', () => {
  it.each([
    [0, []],
    [1, []],
    [5, [0, 2000, 4000]],
  ])('maps %d ticks to %j', (tickCount, expected) => {
    expect(
      listTimeAxisValues(buildTicks(Array(tickCount).fill('0.1'))),
    ).toEqual(expected);
  });
});

describe('getRatesRefetchDelay', () => {
  const nextUpdateAt = '2027-02-19T12:15:00Z';

  it.each([
    ['ends just after the next tick', '12:14', 70_000],
    ['is at least 15 seconds on a clock that is ahead', '18:00', 15_000],
    ['is at most 5 minutes on a clock that is behind', '06:00', 300_000],
  ])('%s', (_, time, expected) => {
    expect(
      getRatesRefetchDelay(nextUpdateAt, Date.parse(`2027-02-19T${time}:00Z`)),
    ).toBe(expected);
  });
});
