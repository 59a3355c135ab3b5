export const segments = [
  'students',
  'clubs',
  'schools',
  'institutions',
] as const;
/** Ordered from the narrowest to the widest. */
export const scopes = ['school', 'institution', 'all'] as const;

export type Segment = (typeof segments)[number];
export type Scope = (typeof scopes)[number];

const PODIUM_SIZE = 3;

/** A narrower scope could give only one row. */
const narrowestScopes: Record<Segment, Scope> = {
  students: 'school',
  clubs: 'school',
  schools: 'institution',
  institutions: 'all',
};

export function isScopeAllowed(segment: Segment, scope: Scope): boolean {
  return scopes.indexOf(scope) >= scopes.indexOf(narrowestScopes[segment]);
}

export function resolveScope(segment: Segment, preferredScope: Scope): Scope {
  return isScopeAllowed(segment, preferredScope)
    ? preferredScope
    : narrowestScopes[segment];
}

/** Zero scores stay off the podium, since on day 1 everyone shares rank 1. */
export function countPodiumRows(rows: readonly {score: string}[]): number {
  return rows.slice(0, PODIUM_SIZE).filter(row => Number(row.score) > 0).length;
}

/** Two decimals, except for a value so small that they would both be zero. */
export function formatScore(score: string): string {
  const value = Number(score);
  return value > 0 && value < 0.01 ? score : value.toFixed(2);
}
