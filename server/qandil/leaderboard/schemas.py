from dataclasses import dataclass
from enum import StrEnum, auto

from pydantic import Field

from qandil.api.fields import DecimalString
from qandil.api.schemas import Schema


class Segment(StrEnum):
    STUDENTS = auto()
    CLUBS = auto()
    SCHOOLS = auto()
    INSTITUTIONS = auto()


class Scope(StrEnum):
    SCHOOL = auto()
    INSTITUTION = auto()
    ALL = auto()


class BoardQuery(Schema):
    segment: Segment
    scope: Scope = Field(description="Selects the students that are counted.")


# A dataclass, because the live feed compares rows and a pydantic model compares slowly.
@dataclass(slots=True)
class BoardRow:
    """A student, club, school or institution. `index` is unique; tied rows share `rank`."""

    id: str
    index: int
    rank: int
    name: str
    score: str
    club_id: int | None = None
    institution_name: str | None = None
    member_count: int | None = None


class NextRankSchema(Schema):
    rank: int
    score_gap: DecimalString


class BoardSummarySchema(Schema):
    own_row: BoardRow | None
    next_rank: NextRankSchema | None = Field(description="The nearest rank above the own row.")


class BoardSchema(BoardSummarySchema):
    rows: list[BoardRow]


class BoardUpdateSchema(BoardSummarySchema):
    """The payload of the `board` event at /live. The first one after `watch` has every row."""

    segment: Segment
    scope: Scope
    row_count: int
    changed_rows: list[BoardRow]
