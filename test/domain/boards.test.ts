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
    ['148.6025', '148.60'],
    ['0.0000', '0.00'],
    ['0.0031', '0.0031'],
  ])('formats %s as %s', (score, expected) => {
    expect(formatScore(score)).toBe(expected);
  });
});
