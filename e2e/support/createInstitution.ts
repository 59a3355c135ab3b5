import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {serverDirectory} from '../../dev/tooling/paths';
import {createStackEnvironment} from '../../dev/tooling/stack';
import type {components} from '../../src/services/generated/schema';
import {ApiClient} from './ApiClient';
import type {DaytimeZone} from '../../dev/tooling/DaytimeZone';
import {stack} from './settings';

type Profile = components['schemas']['Profile'];
type StudentFields = Pick<
  Profile,
  'displayName' | 'email' | 'schoolId' | 'clubId' | 'className' | 'active'
>;
/** A type code, or a type code with its quantity or note. */
type Activity = string | {typeCode: string; quantity?: number; note?: string};

export interface InstitutionOptions {
  /** The Ramadan day number of today. Below 1 the month has not started; above 30 it has ended. */
  ramadanDay: number;
  name?: string;
  schoolName?: string;
}

export type Institution = Awaited<ReturnType<typeof createInstitution>>;

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

/** Creates an institution with the operator's command, and signs its admin in to the API. */
export async function createInstitution(
  zone: DaytimeZone,
  {
    ramadanDay,
    name = 'Darul Huda Academy',
    schoolName = 'Darul Huda High School',
  }: InstitutionOptions,
) {
  const adminEmail = createUniqueEmail();
  /** Returns the date of Ramadan day `day` as yyyy-MM-dd. */
  const getDate = (day: number) => zone.formatDate(day - ramadanDay);

  await promisify(execFile)(
    'flask',
    [
      'create-institution',
      `--name=${name}`,
      `--time-zone=${zone.name}`,
      `--start-date=${getDate(1)}`,
      `--school-name=${schoolName}`,
      '--admin-name=Maryam Hassan',
      `--admin-email=${adminEmail}`,
    ],
    {
      cwd: serverDirectory,
      env: {...process.env, ...createStackEnvironment(stack)},
    },
  );
  const adminApi = await ApiClient.signIn(adminEmail);
  const {
    items: [{id: schoolId}],
  } = await adminApi.send<{items: [{id: string}]}>('GET', '/schools');

  const createStudent = (fields: Partial<StudentFields> = {}) =>
    adminApi.send<Profile>('POST', '/students', {
      displayName: 'Amina Yusuf',
      email: createUniqueEmail(),
      schoolId,
      clubId: 1,
      className: '7A',
      active: true,
      ...fields,
    });

  const apiByStudentId = new Map<string, ApiClient>();
  /** Signs `student` in once, because code requests are rate-limited. */
  async function getStudentApi(student: Profile) {
    const api =
      apiByStudentId.get(student.id) ?? (await ApiClient.signIn(student.email));
    apiByStudentId.set(student.id, api);
    return api;
  }

  /** Syncs logs that `student` made on Ramadan day `day`, and returns their ids. */
  async function logActivities(
    student: Profile,
    activities: Activity[],
    day = ramadanDay,
  ) {
    const logs = activities.map(activity => ({
      id: randomUUID(),
      activityDate: getDate(day),
      clientTime: zone.formatTime(day - ramadanDay),
      ...(typeof activity === 'string' ? {typeCode: activity} : activity),
    }));
    const api = await getStudentApi(student);
    await api.send('POST', '/sync/logs', {logs});
    return logs.map(log => log.id);
  }

  return {
    name,
    schoolName,
    schoolId,
    adminEmail,
    adminApi,
    getDate,
    createStudent,
    getStudentApi,
    logActivities,
  };
}
