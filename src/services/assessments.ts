import {sendRequest} from './apiClient';
import type {Schemas} from './apiTypes';

export type Assessment = Schemas['Assessment'];
export type AssessmentInput = Schemas['AssessmentInput'];

export async function fetchAssessments() {
  return (await sendRequest('GET /assessments')).items;
}

export function createAssessment(body: AssessmentInput) {
  return sendRequest('POST /assessments', {body});
}

export function updateAssessment(assessmentId: string, body: AssessmentInput) {
  return sendRequest('PUT /assessments/{assessmentId}', {
    path: {assessmentId},
    body,
  });
}

export function deleteAssessment(assessmentId: string) {
  return sendRequest('DELETE /assessments/{assessmentId}', {
    path: {assessmentId},
  });
}
