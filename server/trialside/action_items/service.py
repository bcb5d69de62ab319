"""Action items are derived from visits and enrolments, so one resolves when its cause does."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, and_, func, literal_column, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.action_items.schemas import ActionItem, ActionItemKind, ActionItemList
from trialside.enrolments.models import Enrolment
from trialside.visits.models import HAS_RESCHEDULE_REQUEST, IS_OPEN, Visit
from trialside.visits.queries import SELECT_RECORDS
from trialside.visits.schemas import VisitRead

MAX_ITEMS_PER_KIND = 50
UNSEEN_CHANGE_HORIZON = timedelta(hours=48)
EXPIRING_CODE_HORIZON = timedelta(days=3)

VISIT_END = Visit.starts_at.op("+", return_type=DateTime(timezone=True))(
    Visit.duration_min * literal_column("interval '1 minute'")
)


def build_visit_conditions(now: datetime) -> dict[ActionItemKind, ColumnElement[bool]]:
    is_imminent = or_(
        *(
            and_(start > now, start <= now + UNSEEN_CHANGE_HORIZON)
            for start in (Visit.starts_at, Visit.superseded_starts_at)
        )
    )
    return {
        # Includes cancelled and postponed visits: the participant would otherwise come for nothing.
        "unseen_change": and_(is_imminent, ~Visit.is_seen, ~Visit.is_contacted),
        "reschedule_request": and_(IS_OPEN, HAS_RESCHEDULE_REQUEST, now < VISIT_END),
        "missing_outcome": and_(IS_OPEN, Visit.starts_at < now, now >= VISIT_END),
    }


async def list_visit_items(
    db_session: AsyncSession,
    *,
    study_id: UUID,
    kind: ActionItemKind,
    condition: ColumnElement[bool],
) -> ActionItemList:
    is_item = and_(Visit.study_id == study_id, Enrolment.status == "active", condition)
    # A window function would join the user and study to every counted row, not only to the page.
    total_count = (
        select(func.count())
        .join_from(Visit, Enrolment)
        .where(is_item, Visit.voided_at.is_(None))
        .correlate(None)
    )
    result = await db_session.execute(
        SELECT_RECORDS.add_columns(Enrolment.phone, total_count.label("total_count"))
        .where(is_item)
        .order_by(Visit.starts_at, Visit.id)
        .limit(MAX_ITEMS_PER_KIND)
    )
    rows = result.all()
    items = [
        ActionItem(
            id=f"{kind}:{row.id}",
            kind=kind,
            enrolment_id=row.enrolment_id,
            participant_number=row.participant_number,
            participant_name=row.participant_name,
            phone=row.phone,
            code_expires_at=None,
            visit=VisitRead.from_row(row),
        )
        for row in rows
    ]
    return ActionItemList(items=items, total_count=rows[0].total_count if rows else 0)


async def list_code_items(
    db_session: AsyncSession, *, study_id: UUID, now: datetime
) -> ActionItemList:
    result = await db_session.execute(
        select(Enrolment, func.count().over().label("total_count"))
        .where(
            Enrolment.study_id == study_id,
            Enrolment.status == "invited",
            Enrolment.code_expires_at <= now + EXPIRING_CODE_HORIZON,
        )
        .order_by(Enrolment.code_expires_at, Enrolment.id)
        .limit(MAX_ITEMS_PER_KIND)
    )
    rows = result.all()
    items = [
        ActionItem(
            id=f"expiring_code:{enrolment.id}",
            kind="expiring_code",
            enrolment_id=enrolment.id,
            participant_number=enrolment.participant_number,
            participant_name=None,
            phone=enrolment.phone,
            code_expires_at=enrolment.code_expires_at,
            visit=None,
        )
        for enrolment, _ in rows
    ]
    return ActionItemList(items=items, total_count=rows[0].total_count if rows else 0)


async def list_action_items(
    db_session: AsyncSession, *, study_id: UUID, now: datetime
) -> ActionItemList:
    groups = [
        await list_visit_items(db_session, study_id=study_id, kind=kind, condition=condition)
        for kind, condition in build_visit_conditions(now).items()
    ]
    groups.append(await list_code_items(db_session, study_id=study_id, now=now))
    return ActionItemList(
        items=[item for group in groups for item in group.items],
        total_count=sum(group.total_count for group in groups),
    )
