import type {ImportOptions} from '../services/roster';

/** Returns the first choice that an import still needs, or null when it can run. */
export function findMissingOption({mapping, schoolId, clubId}: ImportOptions) {
  if (mapping.school === null && schoolId === undefined) {
    return 'school';
  }
  if (mapping.club === null && clubId === undefined) {
    return 'club';
  }
  if (mapping.name === null) {
    return 'nameColumn';
  }
  if (mapping.email === null) {
    return 'emailColumn';
  }
  return null;
}
