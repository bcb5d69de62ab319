import re
import unicodedata
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, case, func, literal_column, select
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

COMBINING_ACCENTS = "[\u0300-\u036f]"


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


def build_search_condition(word: str) -> ColumnElement[bool]:
    """Match word in the participant's number or name, ignoring case and accents."""
    text = func.concat_ws(" ", Enrolment.participant_number, User.display_name)
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    unaccented_text = func.regexp_replace(decomposed_text, COMBINING_ACCENTS, "", "g", type_=Text)
    unaccented_word = re.sub(COMBINING_ACCENTS, "", unicodedata.normalize("NFKD", word))
    return unaccented_text.icontains(unaccented_word, autoescape=True)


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
    statement = statement.where(*map(build_search_condition, search.split()))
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
