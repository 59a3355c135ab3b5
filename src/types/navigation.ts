import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';

export type StudentTabParams = {
  Today: {date?: string} | undefined;
  Market: undefined;
  Leaderboard: undefined;
  Me: undefined;
};

export type StudentStackParams = {
  StudentTabs: NavigatorScreenParams<StudentTabParams> | undefined;
  CoinDetail: {clubId: number};
  ExchangeHistory: undefined;
  MyRamadan: undefined;
  Password: undefined;
};

export type AdminTabParams = {
  Students: undefined;
  Assessments: undefined;
  Progress: undefined;
};

export type AdminStackParams = {
  AdminTabs: NavigatorScreenParams<AdminTabParams> | undefined;
  StudentForm: {studentId?: string} | undefined;
  StudentDashboard: {studentId: string};
  StudentEntries: {studentId: string};
  RosterImport: undefined;
  AssessmentForm: {assessmentId?: string} | undefined;
  ScoreGrid: {assessmentId: string};
  Settings: undefined;
  Schools: undefined;
  SchoolPrayerTimes: {schoolId: string};
  RamadanDates: undefined;
  TimeZone: undefined;
  ActivityTypes: undefined;
  Seasons: undefined;
  Password: undefined;
};

type RouteParams = StudentTabParams &
  StudentStackParams &
  AdminTabParams &
  AdminStackParams;

export type ScreenProps<Name extends keyof RouteParams> = {
  route: RouteProp<RouteParams, Name>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StudentStackParams, AdminStackParams {}
  }
}
