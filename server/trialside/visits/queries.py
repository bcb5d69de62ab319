"""Reads visits as rows. One statement returns each with its instructions and context."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Integer, bindparam, case, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.database import aggregate_json, execute_statement
from trialside.enrolments.models import Enrolment
from trialside.errors import NotFoundError
from trialside.notifications.service import RECIPIENT_COLUMNS
from trialside.pagination import Page, PageRequest, fetch_page
from trialside.studies.access import is_managed_by
from trialside.studies.models import Study
from trialside.visits.models import Instruction, Visit
from trialside.visits.schemas import VISIT_REMINDER_OFFSETS_MIN, VisitRead, VisitRecord

# The fields of VisitOwner, from enrolments joined to users and studies.
OWNER_COLUMNS = (
    *RECIPIENT_COLUMNS,
    Enrolment.study_id,
    Enrolment.participant_number,
    Enrolment.status.label("enrolment_status"),
    User.display_name.label("participant_name"),
    Study.name.label("study_name"),
    Study.timezone.label("study_timezone"),
    case(
        (Study.visit_reminders_enabled, literal_column(f"ARRAY{VISIT_REMINDER_OFFSETS_MIN}")),
        else_=literal_column("'{}'", ARRAY(Integer)),
    ).label("visit_reminder_offsets_min"),
)
INSTRUCTIONS_JSON = aggregate_json(
    select(Instruction.id, Instruction.text, Instruction.remind_offset_min)
    .where(Instruction.visit_id == Visit.id)
    .order_by(Instruction.position)
    .correlate(Visit)
)
SELECT_RECORDS = (
    select(
        *OWNER_COLUMNS,
        *(item for item in Visit.__table__.c if item.name not in {"study_id", "enrolment_id"}),
        INSTRUCTIONS_JSON.label("instructions"),
    )
    .join_from(Visit, Enrolment)
    .outerjoin(User, User.id == Enrolment.participant_id)
    .join(Study, Study.id == Visit.study_id)
    .where(Visit.voided_at.is_(None))
)
SELECT_VISIBLE_RECORDS = {
    "coordinator": SELECT_RECORDS.where(is_managed_by(Visit.study_id, bindparam("caller_id"))),
    "participant": SELECT_RECORDS.where(
        Enrolment.participant_id == bindparam("caller_id"), Enrolment.status == "active"
    ),
}
SELECT_VISIT = {
    role: statement.where(Visit.id == bindparam("visit_id"))
    for role, statement in SELECT_VISIBLE_RECORDS.items()
}
# Every write locks the enrolment before the visit, which orders it against a withdrawal.
LOCK_VISIT = {
    role: statement.with_for_update(of=[Enrolment, Visit], key_share=True)
    for role, statement in SELECT_VISIT.items()
}


async def get_visit(
    db_session: AsyncSession, *, caller: Caller, visit_id: UUID, lock: bool = False
) -> VisitRecord:
    statement = (LOCK_VISIT if lock else SELECT_VISIT)[caller.role]
    parameters = {"caller_id": caller.id, "visit_id": visit_id}
    row = (await execute_statement(db_session, statement, parameters)).first()
    if row is None:
        raise NotFoundError(f"No visit with visit_id={visit_id}")
    return VisitRecord.from_row(row)


async def list_study_visits(
    db_session: AsyncSession,
    *,
    study: Study,
    enrolment_id: UUID | None,
    starts_from: datetime | None,
    starts_before: datetime | None,
    is_descending: bool,
    page: PageRequest,
) -> Page[VisitRead]:
    statement = SELECT_RECORDS.where(Visit.study_id == study.id)
    if enrolment_id is not None:
        statement = statement.where(Visit.enrolment_id == enrolment_id)
    if starts_from is not None:
        statement = statement.where(Visit.starts_at >= starts_from)
    if starts_before is not None:
        statement = statement.where(Visit.starts_at < starts_before)
    rows, next_cursor = await fetch_page(
        db_session,
        statement,
        sort_key=[Visit.starts_at, Visit.id],
        page=page,
        is_descending=is_descending,
    )
    return Page(items=[VisitRead.from_row(row) for row in rows], next_cursor=next_cursor)
