"""The visits that missions belong to, and the answers that reps gave in them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func

from aislemark.missions.schemas import MissionResult, MissionVisit
from aislemark.reports.photos import fetch_report_photos
from aislemark.rows import AnyRow
from aislemark.scope import OrganizationScope
from aislemark.settings import Settings
from aislemark.users.models import User
from aislemark.visits.document import MissionAnswer, VisitPhoto
from aislemark.visits.entry_models import MissionAnswerRow
from aislemark.visits.models import DONE_STATUSES, Visit, VisitStatus

VISIT_COLUMNS = (
    Visit.id,
    Visit.date,
    Visit.status,
    Visit.rep_id,
    User.display_name.label("rep_name"),
)


async def fetch_visits(scope: OrganizationScope, visit_ids: set[UUID]) -> dict[UUID, MissionVisit]:
    result = await scope.connection.execute(
        scope.select(Visit, *VISIT_COLUMNS).join(User).where(Visit.id.in_(visit_ids))
    )
    return {row.id: MissionVisit.model_validate(row) for row in result}


async def fetch_answering_visits(
    scope: OrganizationScope, missions: Sequence[AnyRow]
) -> Sequence[AnyRow]:
    """Returns the ended visits that may hold an answer to one of missions, oldest first."""
    submitted_ids = scope.select(MissionAnswerRow, MissionAnswerRow.visit_id).where(
        MissionAnswerRow.mission_id.in_([mission.id for mission in missions])
    )
    # A visit that was skipped after check-in has answers in its document, but no entry rows.
    skipped_ids = scope.select(Visit, Visit.id).where(
        Visit.store_id.in_({mission.store_id for mission in missions}),
        Visit.status == VisitStatus.SKIPPED,
        Visit.document.is_not(None),
    )
    result = await scope.connection.execute(
        scope.select(
            Visit,
            *VISIT_COLUMNS,
            Visit.document["missionAnswers"].label("answers"),
            Visit.document["photos"].label("photos"),
        )
        .join(User)
        .where(
            Visit.id.in_(submitted_ids.union_all(skipped_ids.correlate(None))),
            Visit.status.in_([*DONE_STATUSES, VisitStatus.SKIPPED]),
        )
        .order_by(func.coalesce(Visit.submitted_at, Visit.updated_at))
    )
    return result.all()


async def fetch_results(
    scope: OrganizationScope, settings: Settings, missions: Sequence[AnyRow]
) -> dict[UUID, MissionResult]:
    """Returns, by mission id, the answer that completed it, or else the newest answer."""
    answers_by_mission: dict[UUID, dict[UUID, tuple[AnyRow, MissionAnswer]]] = defaultdict(dict)
    for visit in await fetch_answering_visits(scope, missions):
        for answer in map(MissionAnswer.model_validate, visit.answers):
            answers_by_mission[answer.mission_id][visit.id] = visit, answer

    results, photos = {}, []
    for mission in missions:
        if answers := answers_by_mission[mission.id]:
            *_, newest_answer = answers.values()
            visit, answer = answers.get(mission.visit_id, newest_answer)
            results[mission.id] = MissionResult(
                visit=MissionVisit.model_validate(visit),
                done=answer.done,
                note=answer.note,
                photos=[],
            )
            photos += [
                (visit.id, VisitPhoto.model_validate(photo))
                for photo in visit.photos
                if photo["ownerId"] == str(mission.id)
            ]

    for photo in await fetch_report_photos(scope, settings, photos):
        assert photo.owner_id is not None
        results[photo.owner_id].photos.append(photo)
    return results
