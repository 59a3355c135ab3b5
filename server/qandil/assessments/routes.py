from uuid import UUID

from qandil.api.routing import ApiBlueprint
from qandil.api.schemas import ItemList
from qandil.assessments import scores, service
from qandil.assessments.schemas import (
    AssessmentInput,
    AssessmentSchema,
    ScoreGridQuery,
    ScoreInput,
    ScoreRowSchema,
    ScoreSummarySchema,
)
from qandil.auth.callers import AdminCaller
from qandil.ownership import get_owned_student
from qandil.students.pagination import CursorPage

blueprint = ApiBlueprint("assessments", __name__)


@blueprint.operation("GET", "/assessments")
def list_assessments(caller: AdminCaller) -> ItemList[AssessmentSchema]:
    """List the current season's assessments, latest first."""
    assessments = service.list_assessments(caller.season.id)
    return ItemList[AssessmentSchema].model_validate({"items": assessments})


@blueprint.operation("POST", "/assessments", status=201)
def create_assessment(caller: AdminCaller, body: AssessmentInput) -> AssessmentSchema:
    return AssessmentSchema.model_validate(service.create_assessment(caller, body))


@blueprint.operation("PUT", "/assessments/<uuid:assessment_id>")
def update_assessment(
    caller: AdminCaller, assessment_id: UUID, body: AssessmentInput
) -> AssessmentSchema:
    assessment = service.get_assessment(caller, assessment_id, for_update=True)
    service.update_assessment(assessment, body)
    return AssessmentSchema.model_validate(assessment)


@blueprint.operation("DELETE", "/assessments/<uuid:assessment_id>")
def delete_assessment(caller: AdminCaller, assessment_id: UUID) -> None:
    """Delete the assessment and its scores."""
    service.delete_assessment(service.get_assessment(caller, assessment_id, for_update=True))


@blueprint.operation("GET", "/scores")
def list_score_rows(caller: AdminCaller, query: ScoreGridQuery) -> CursorPage[ScoreRowSchema]:
    """List the active students of the assessment's club by name, with or without a score."""
    return scores.list_score_rows(service.get_assessment(caller, query.assessment_id), query)


@blueprint.operation("GET", "/scores/summaries")
def list_score_summaries(caller: AdminCaller) -> ItemList[ScoreSummarySchema]:
    """Summarize each assessment. This reads every score, so the lists do not include it."""
    return ItemList[ScoreSummarySchema](items=scores.list_score_summaries(caller.season.id))


@blueprint.operation("PUT", "/scores/<uuid:assessment_id>/<uuid:student_id>")
def save_score(
    caller: AdminCaller, assessment_id: UUID, student_id: UUID, body: ScoreInput
) -> ScoreSummarySchema:
    assessment = service.get_assessment(caller, assessment_id, for_update=True)
    student = get_owned_student(student_id, caller.institution_id)
    scores.save_score(assessment, student.id, body.score)
    return scores.get_score_summary(assessment.id)


@blueprint.operation("DELETE", "/scores/<uuid:assessment_id>/<uuid:student_id>")
def delete_score(caller: AdminCaller, assessment_id: UUID, student_id: UUID) -> ScoreSummarySchema:
    """Succeeds also when the student has no score."""
    assessment = service.get_assessment(caller, assessment_id, for_update=True)
    student = get_owned_student(student_id, caller.institution_id)
    scores.delete_score(assessment.id, student.id)
    return scores.get_score_summary(assessment.id)
