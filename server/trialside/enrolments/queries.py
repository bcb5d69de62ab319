from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from trialside.accounts.models import User
from trialside.enrolments.models import Enrolment, EnrolmentStatus
from trialside.enrolments.schemas import EnrolmentRead, ParticipantEnrolment
from trialside.errors import NotFoundError
from trialside.pagination import Page, PageRequest, fetch_page
from trialside.studies.access import is_managed_by
from trialside.studies.models import Study
from trialside.visits.models import IS_OPEN, Visit


def select_enrolments(now: datetime) -> Select[*tuple[Any, ...]]:
    """Select the columns of EnrolmentRead."""
    next_visit_at = (
        select(Visit.starts_at)
        .where(Visit.enrolment_id == Enrolment.id, Visit.starts_at >= now, IS_OPEN)
        .order_by(Visit.starts_at)
        .limit(1)
    )
    return select(
        *(column for column in Enrolment.__table__.columns if column.name != "code"),
        case((Enrolment.status == "invited", Enrolment.code)).label("code"),
        User.display_name,
        next_visit_at.scalar_subquery().label("next_visit_at"),
    ).outerjoin_from(Enrolment, User)


async def get_enrolment(
    db_session: AsyncSession, *, enrolment_id: UUID, coordinator_id: UUID, now: datetime
) -> EnrolmentRead:
    await db_session.flush()
    result = await db_session.execute(
        select_enrolments(now).where(
            Enrolment.id == enrolment_id, is_managed_by(Enrolment.study_id, coordinator_id)
        )
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"No enrolment with enrolment_id={enrolment_id}")
    return EnrolmentRead.from_row(row)


def match_search(search: str) -> ColumnElement[bool]:
    return or_(
        Enrolment.participant_number.icontains(search, autoescape=True),
        User.display_name.icontains(search, autoescape=True),
    )


async def list_enrolments(
    db_session: AsyncSession,
    *,
    study: Study,
    status: EnrolmentStatus | None,
    search: str,
    page: PageRequest,
    now: datetime,
) -> Page[EnrolmentRead]:
    statement = select_enrolments(now).where(Enrolment.study_id == study.id)
    if status is not None:
        statement = statement.where(Enrolment.status == status)
    statement = statement.where(*(match_search(word) for word in search.split()))
    rows, next_cursor = await fetch_page(
        db_session, statement, sort_key=[Enrolment.participant_number], page=page
    )
    return Page(items=[EnrolmentRead.from_row(row) for row in rows], next_cursor=next_cursor)


async def list_participant_enrolments(
    db_session: AsyncSession, *, participant_id: UUID
) -> list[ParticipantEnrolment]:
    study = aliased(Study, name="study")
    rows = await db_session.execute(
        select(*Enrolment.__table__.columns, study)
        .join_from(Enrolment, study)
        .where(Enrolment.participant_id == participant_id)
        .order_by(Enrolment.created_at, Enrolment.id)
    )
    return [ParticipantEnrolment.from_row(row) for row in rows]
