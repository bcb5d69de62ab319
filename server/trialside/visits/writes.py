"""The statements and side effects that the visit operations share."""

from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, delete, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction
from trialside.audit.service import record_audit_event
from trialside.database import insert_if_absent
from trialside.events.service import publish_invalidation
from trialside.visits.models import Instruction, Visit
from trialside.visits.schemas import VisitOwner, VisitRecord

STORED_FIELDS = set(VisitRecord.model_fields) & set(Visit.__table__.c.keys())
CONTENT_FIELDS = (
    "title",
    "starts_at",
    "duration_min",
    "location",
    "directions_doc_id",
    "instructions",
)
INSERT_INSTRUCTION = insert(Instruction)
UPDATE_VISIT = update(Visit).where(Visit.id == bindparam("visit_id"))


def get_content(visit: VisitRecord) -> dict[str, Any]:
    return {name: getattr(visit, name) for name in CONTENT_FIELDS}


async def insert_instructions(db_session: AsyncSession, visit: VisitRecord) -> None:
    rows = [
        {"visit_id": visit.id, "position": position, **dict(instruction)}
        for position, instruction in enumerate(visit.instructions)
    ]
    if rows:
        connection = await db_session.connection()
        await connection.execute(INSERT_INSTRUCTION, rows)


async def insert_visit(db_session: AsyncSession, visit: VisitRecord) -> bool:
    """Return False, and write nothing, if visit.id exists."""
    values = {name: getattr(visit, name) for name in STORED_FIELDS}
    if not await insert_if_absent(db_session, Visit, **values):
        return False
    await insert_instructions(db_session, visit)
    return True


async def update_visit_row(
    db_session: AsyncSession, visit: VisitRecord, **values: Any
) -> VisitRecord:
    """Write values to a locked visit and return the updated record."""
    updated = visit.model_copy(update=values)
    if "instructions" in values:
        del values["instructions"]
        await db_session.execute(delete(Instruction).where(Instruction.visit_id == visit.id))
        await insert_instructions(db_session, updated)
    if values.get("reply") is not None:
        values["reply"] = values["reply"].model_dump(mode="json")
    connection = await db_session.connection()
    await connection.execute(UPDATE_VISIT, {"visit_id": visit.id, **values})
    return updated


async def audit_visit(
    db_session: AsyncSession,
    visit: VisitRecord,
    action: AuditAction,
    *,
    actor: Caller,
    now: datetime,
    **change: Any,
) -> None:
    """change holds any of old_values, new_values and reason."""
    await record_audit_event(
        db_session,
        actor=actor,
        now=now,
        study_id=visit.study_id,
        entity_type="visit",
        entity_id=visit.id,
        action=action,
        enrolment_id=visit.enrolment_id,
        participant_number=visit.participant_number,
        **change,
    )


async def publish_visit_change(db_session: AsyncSession, owner: VisitOwner) -> None:
    await publish_invalidation(
        db_session,
        ["visits", "notifications", "enrolments", "studies", "actionItems", "auditEvents"],
        user_ids=[owner.participant_id],
        coordinators_of=owner.study_id,
    )
