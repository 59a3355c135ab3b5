import {
  countPodiumRows,
  formatScore,
  resolveScope,
} from '../../src/domain/boards';

describe('resolveScope', () => {
  it.each([
    ['clubs', 'school', 'school'],
    ['schools', 'school', 'institution'],
    ['schools', 'all', 'all'],
    ['institutions', 'institution', 'all'],
  ] as const)('maps %s in scope %s to scope %s', (segment, scope, expected) => {
    expect(resolveScope(segment, scope)).toBe(expected);
  });
});

describe('countPodiumRows', () => {
  it.each([
    [['5', '5', '5', '5'], 3],
    [['5', '4'], 2],
    [['5', '0.0000', '0.0000'], 1],
    [[], 0],
  ])('maps the scores %j to %d', (scores, expected) => {
    expect(countPodiumRows(scores.map(score => ({score})))).toBe(expected);
  });
});

describe('formatScore', () => {
  it.each([
    ['148.6025', 'students', '148.6025'],
    ['3.3333', 'clubs', '3.33'],
    ['0.0031', 'clubs', '0.0031'],
  ] as const)(
    'formats %s on the %s board as %s',
    (score, segment, expected) => {
      expect(formatScore(score, segment)).toBe(expected);
    },
  );
});
