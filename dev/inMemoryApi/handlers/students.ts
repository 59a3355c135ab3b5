import type {Schemas} from '../../../src/services/apiTypes';
import {studentProfile} from '../profiles';
import {refuseRequest} from '../refuseRequest';
import type {ApiRequest, ApiState, Handlers} from '../types';

type StoredStudent = Schemas['StudentDetail'];

export const ISSUED_PASSWORD = 'kwthzmrapd';
const PAGE_SIZE = 50;

export function buildStudent(
  overrides: Partial<StoredStudent> = {},
): StoredStudent {
  return {
    ...studentProfile,
    schoolId: 'school-girls',
    schoolName: "Al-Noor Girls' School",
    clubId: 1,
    hasLogs: false,
    ...overrides,
  };
}

export function createStudentsState() {
  return {
    items: [
      buildStudent({hasLogs: true}),
      buildStudent({
        id: 'student-bilal',
        displayName: 'Bilal Khan',
        email: 'bilal@example.org',
        schoolId: 'school-boys',
        schoolName: "Al-Noor Boys' School",
        clubId: 3,
        className: '10A',
      }),
    ],
  };
}

function getStudent(state: ApiState, studentId: string): StoredStudent {
  return (
    state.students.items.find(({id}) => id === studentId) ??
    refuseRequest(404, 'not_found')
  );
}

function filterStudents(
  state: ApiState,
  query: ApiRequest<'GET /students'>['query'],
): StoredStudent[] {
  const filterNames = [
    'schoolId',
    'clubId',
    'className',
    'email',
    'active',
  ] as const;
  return state.students.items.filter(
    student =>
      filterNames.every(
        name => (query[name] ?? student[name]) === student[name],
      ) && student.displayName.includes(query.search ?? ''),
  );
}

export const studentsHandlers: Handlers = {
  'GET /students': ({query}, state) => {
    const students = filterStudents(state, query);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      items: students.slice(startIndex, endIndex),
      nextCursor: endIndex < students.length ? String(endIndex) : null,
    };
  },
  'GET /classes': ({query}, state) => ({
    items: [
      ...new Set(
        filterStudents(state, query).flatMap(({className}) => className ?? []),
      ),
    ],
  }),
  'POST /students': ({body}, state) => {
    const student = buildStudent({
      ...body,
      id: `student-${state.students.items.length}`,
    });
    state.students.items.push(student);
    return student;
  },
  'GET /students/{studentId}': ({path}, state) =>
    getStudent(state, path.studentId),
  'PATCH /students/{studentId}': ({path, body}, state) =>
    Object.assign(getStudent(state, path.studentId), body),
  'DELETE /students/{studentId}': ({path}, {students}) => {
    students.items = students.items.filter(({id}) => id !== path.studentId);
  },
  'GET /students/{studentId}/club-change': () => ({conversion: null}),
  'POST /students/{studentId}/password': () => ({password: ISSUED_PASSWORD}),
};
