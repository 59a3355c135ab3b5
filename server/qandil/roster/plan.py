"""Comparison of a roster with the enrolled students. No I/O."""

from collections import Counter

from qandil.roster import rules
from qandil.roster.reader import Roster, RosterEntry
from qandil.roster.rules import EnrolledStudent, ImportContext, SkippedRowError
from qandil.roster.schemas import (
    CreatedRowSchema,
    ImportReportSchema,
    PlacementSchema,
    RowErrorSchema,
    SkipCause,
    UpdatedRowSchema,
)
from qandil.roster.text import build_match_key
from qandil.students.service import MAX_STUDENTS_PER_EMAIL

NAME_SAMPLE_SIZE = 3
MAX_QUOTED_LENGTH = 100

StudentKey = tuple[str, str]


def plan_import(roster: Roster, context: ImportContext) -> ImportReportSchema:
    """Sort the rows of `roster` into created, updated, unchanged and skipped."""
    student_by_key = {_build_student_key(s.email, s.display_name): s for s in context.students}
    name_by_email = {student.email: student.display_name for student in context.students}
    profile_counts = Counter(context.profile_count_by_email)
    row_number_by_key: dict[StudentKey, int] = {}
    created_rows, updated_rows, row_errors = [], [], []

    for entry in roster.entries:
        try:
            rules.validate_role(entry)
            rules.validate_name(entry)
            email = rules.parse_email(entry, context)
            key = _build_student_key(email, entry.name)
            if key in row_number_by_key:
                raise SkippedRowError(SkipCause.DUPLICATE_ROW, str(row_number_by_key[key]))
            student = student_by_key.get(key)
            if student is None and profile_counts[email] >= MAX_STUDENTS_PER_EMAIL:
                raise SkippedRowError(SkipCause.TOO_MANY_SIBLINGS, email)
            stored_placement = student.placement if student else None
            placement = rules.resolve_placement(entry, stored_placement, context)
        except SkippedRowError as error:
            row_errors.append(_build_row_error(entry, error))
            continue

        row_number_by_key[key] = entry.row_number
        if student is None:
            profile_counts[email] += 1
            created_rows.append(
                CreatedRowSchema(
                    sheet_name=entry.sheet_name,
                    row_number=entry.row_number,
                    display_name=entry.name,
                    email=email,
                    placement=placement,
                    shares_email_with=name_by_email.get(email),
                )
            )
        elif placement != student.placement:
            updated_rows.append(_build_updated_row(entry, student, placement))

    matched_students = [student_by_key[key] for key in row_number_by_key if key in student_by_key]
    return ImportReportSchema(
        created_count=len(created_rows),
        updated_count=len(updated_rows),
        unchanged_count=len(matched_students) - len(updated_rows),
        created_rows=created_rows,
        updated_rows=updated_rows,
        row_errors=row_errors,
        deactivated_count=sum(not student.active for student in matched_students),
        ignored_sheet_names=roster.ignored_sheet_names,
        names_to_verify=[] if roster.is_unicode else _sample_non_ascii_names(created_rows),
    )


def _build_student_key(email: str, name: str) -> StudentKey:
    """The name is part of the key because siblings may share an address."""
    return email, build_match_key(name)


def _build_row_error(entry: RosterEntry, error: SkippedRowError) -> RowErrorSchema:
    return RowErrorSchema(
        sheet_name=entry.sheet_name,
        row_number=entry.row_number,
        display_name=entry.name[:MAX_QUOTED_LENGTH],
        code=error.cause,
        value=error.value[:MAX_QUOTED_LENGTH],
    )


def _build_updated_row(
    entry: RosterEntry, student: EnrolledStudent, placement: PlacementSchema
) -> UpdatedRowSchema:
    is_club_change = placement.club_id != student.placement.club_id
    return UpdatedRowSchema(
        sheet_name=entry.sheet_name,
        row_number=entry.row_number,
        display_name=student.display_name,
        student_id=student.id,
        previous_placement=student.placement,
        placement=placement,
        converted_club_coins=student.convertible_coins if is_club_change else 0,
    )


def _sample_non_ascii_names(rows: list[CreatedRowSchema]) -> list[str]:
    """Return the names with the most non-ASCII characters, where a wrong encoding shows best."""
    names = [row.display_name for row in rows if not row.display_name.isascii()]
    names.sort(key=lambda name: sum(not character.isascii() for character in name), reverse=True)
    return names[:NAME_SAMPLE_SIZE]
