import type {Schemas} from '../../src/services/apiTypes';

export const SIGN_IN_CODE = '482913';
export const PASSWORD = 'ramadan-demo';

export const studentProfile: Schemas['Profile'] = {
  id: 'student-amina',
  role: 'student',
  institutionId: 'institution-al-noor',
  institutionName: 'Al-Noor Academy',
  schoolId: 'school-girls',
  schoolName: "Al-Noor Girls' School",
  clubId: 1,
  className: '9B',
  displayName: 'Amina Rahman',
  email: 'amina@example.org',
  active: true,
  hasPassword: true,
  createdAt: '2027-01-04T08:00:00Z',
};

export const adminProfile: Schemas['Profile'] = {
  ...studentProfile,
  id: 'admin-khadija',
  role: 'admin',
  schoolId: null,
  schoolName: null,
  clubId: null,
  className: null,
  displayName: 'Khadija Yusuf',
  email: 'admin@example.org',
};

/** The in-memory API uses the profile's id as its token. */
export function createSession(profile: Schemas['Profile']): Schemas['Session'] {
  return {token: profile.id, profile};
}
