"""Final results are archived, because students later change class, club, name and status."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from qandil.database import db
from qandil.models import Institution, Season, SeasonArchive
from qandil.ramadan import get_local_date, is_season_final
from qandil.results.schemas import SeasonResults
from qandil.results.service import compute_results, list_assessment_results
from qandil.seasons.current import get_current_season


def load_results(season: Season, now: datetime) -> SeasonResults:
    """Return the archived results, or compute them and archive them if they are final."""
    document = db.session.scalar(select(SeasonArchive.results).filter_by(season_id=season.id))
    if document is None:
        results = compute_results(season, now)
        if results.is_final:
            write_archive(season, results, now)
        return results

    results = SeasonResults.model_validate(document)
    if season.id == get_current_season(season.institution_id).id:
        # Scores can be entered until the next season starts.
        results.assessments = list_assessment_results(season)
    return results


def write_archive(season: Season, results: SeasonResults, now: datetime) -> None:
    statement = insert(SeasonArchive).values(
        season_id=season.id, results=results.model_dump(mode="json"), created_at=now
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[SeasonArchive.season_id], set_={"results": statement.excluded.results}
        )
    )


def archive_final_seasons(now: datetime) -> None:
    unarchived_seasons = db.session.execute(
        select(Season, Institution.time_zone)
        .join(Institution)
        .where(Season.id.not_in(select(SeasonArchive.season_id)))
    )
    for season, time_zone in unarchived_seasons.all():
        if is_season_final(season, get_local_date(time_zone, now)):
            write_archive(season, compute_results(season, now), now)
