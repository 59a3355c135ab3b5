import type {Schemas} from '../../../src/services/apiTypes';
import {refuseRequest} from '../refuseRequest';
import type {ApiState, Handlers} from '../types';

type StoredAssessment = Schemas['Assessment'] & {
  scoreByStudentId: Record<string, string>;
};

export function createAssessmentsState(): {items: StoredAssessment[]} {
  return {items: []};
}

function getAssessment(state: ApiState, assessmentId: string) {
  return (
    state.assessments.items.find(({id}) => id === assessmentId) ??
    refuseRequest(404, 'not_found')
  );
}

function listRows(
  state: ApiState,
  {clubId, scoreByStudentId}: StoredAssessment,
): Schemas['ScoreRow'][] {
  return state.students.items
    .filter(
      student =>
        student.active && (clubId ?? student.clubId) === student.clubId,
    )
    .map(student => ({
      ...student,
      score: scoreByStudentId[student.id] ?? null,
    }));
}

function summarizeScores(
  state: ApiState,
  assessment: StoredAssessment,
): Schemas['ScoreSummary'] {
  const scores = Object.values(assessment.scoreByStudentId).map(Number);
  const total = scores.reduce((sum, score) => sum + score, 0);
  return {
    assessmentId: assessment.id,
    studentCount: listRows(state, assessment).length,
    scoredCount: scores.length,
    averageScore: scores.length > 0 ? String(total / scores.length) : null,
  };
}

export const assessmentsHandlers: Handlers = {
  'GET /assessments': (_request, state) => state.assessments,
  'POST /assessments': ({body}, {assessments: {items}}) => {
    const assessment = {
      ...body,
      id: `assessment-${items.length}`,
      clubId: body.clubId ?? null,
      scoreByStudentId: {},
    };
    items.push(assessment);
    return assessment;
  },
  'PUT /assessments/{assessmentId}': ({path, body}, state) =>
    Object.assign(getAssessment(state, path.assessmentId), body),
  'DELETE /assessments/{assessmentId}': ({path}, {assessments}) => {
    assessments.items = assessments.items.filter(
      ({id}) => id !== path.assessmentId,
    );
  },
  'GET /scores': ({query}, state) => ({
    items: listRows(state, getAssessment(state, query.assessmentId))
      .filter(row => !query.className || row.className === query.className)
      .filter(row => !query.unscoredOnly || row.score === null),
    nextCursor: null,
  }),
  'GET /scores/summaries': (_request, state) => ({
    items: state.assessments.items.map(item => summarizeScores(state, item)),
  }),
  'PUT /scores/{assessmentId}/{studentId}': ({path, body}, state) => {
    const assessment = getAssessment(state, path.assessmentId);
    assessment.scoreByStudentId[path.studentId] = body.score;
    return summarizeScores(state, assessment);
  },
  'DELETE /scores/{assessmentId}/{studentId}': ({path}, state) => {
    const assessment = getAssessment(state, path.assessmentId);
    delete assessment.scoreByStudentId[path.studentId];
    return summarizeScores(state, assessment);
  },
};
