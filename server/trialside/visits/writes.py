"""The statements that the visit operations share.

Round trips dominate the cost of a write, so related rows are written by one statement.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, column, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction
from trialside.audit.service import INSERT_AUDIT_EVENTS, build_audit_row
from trialside.database import build_json_insert, execute_statement
from trialside.events.schemas import Resource
from trialside.events.service import PUBLISH_INVALIDATION, build_invalidation
from trialside.notifications.service import (
    INSERT_NOTIFICATIONS,
    NewNotification,
    build_notification_rows,
    build_push_rows,
)
from trialside.outbox.service import INSERT_OUTBOX_MESSAGES
from trialside.visits.models import Instruction, Visit
from trialside.visits.queries import get_visit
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
CHANGED_RESOURCES: list[Resource] = [
    "visits",
    "notifications",
    "enrolments",
    "studies",
    "actionItems",
    "auditEvents",
]

NEW_VISITS = build_json_insert(Visit).on_conflict_do_nothing().returning(Visit.id).cte()
INSERT_VISITS = select(NEW_VISITS).add_cte(
    build_json_insert(Instruction, column("visit_id").in_(select(NEW_VISITS))).cte()
)
INSERT_INSTRUCTIONS = build_json_insert(Instruction)
UPDATE_VISIT = update(Visit).where(Visit.id == bindparam("visit_id"))
RECORD_CHANGE = PUBLISH_INVALIDATION.add_cte(
    INSERT_AUDIT_EVENTS.cte(), INSERT_NOTIFICATIONS.cte(), INSERT_OUTBOX_MESSAGES.cte()
)


def get_content(visit: VisitRecord) -> dict[str, Any]:
    return {name: getattr(visit, name) for name in CONTENT_FIELDS}


def build_instruction_rows(visits: Sequence[VisitRecord]) -> list[dict[str, Any]]:
    return [
        {"visit_id": visit.id, "position": position, **dict(instruction)}
        for visit in visits
        for position, instruction in enumerate(visit.instructions)
    ]


async def lock_and_reload_visit(
    db_session: AsyncSession, *, caller: Caller, visit_id: UUID
) -> VisitRecord:
    """Lock the visit for a write that checks no version.

    A statement that waits for a lock rereads the locked rows, but not their instructions.
    """
    await get_visit(db_session, caller=caller, visit_id=visit_id, lock=True)
    return await get_visit(db_session, caller=caller, visit_id=visit_id)


async def insert_visits(db_session: AsyncSession, visits: Sequence[VisitRecord]) -> set[UUID]:
    """Insert the visits whose ids do not exist, and return those ids."""
    parameters = {
        "visits": [{name: getattr(visit, name) for name in STORED_FIELDS} for visit in visits],
        "instructions": build_instruction_rows(visits),
    }
    return set((await execute_statement(db_session, INSERT_VISITS, parameters)).scalars())


async def update_visit_row(
    db_session: AsyncSession, visit: VisitRecord, **values: Any
) -> VisitRecord:
    """Write values to a locked visit and return the updated record."""
    updated = visit.model_copy(update=values)
    if values.pop("instructions", None) is not None:
        await db_session.execute(delete(Instruction).where(Instruction.visit_id == visit.id))
        rows = build_instruction_rows([updated])
        await execute_statement(db_session, INSERT_INSTRUCTIONS, {"instructions": rows})
    await execute_statement(db_session, UPDATE_VISIT, {"visit_id": visit.id, **values})
    return updated


def build_visit_audit_row(
    visit: VisitRecord, action: AuditAction, *, actor: Caller, now: datetime, **change: Any
) -> dict[str, Any]:
    """change holds any of old_values, new_values and reason."""
    return build_audit_row(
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


async def record_change(
    db_session: AsyncSession,
    owner: VisitOwner,
    *,
    audit_rows: Sequence[dict[str, Any]] = (),
    notifications: Sequence[NewNotification] = (),
    now: datetime,
) -> None:
    """Write a change's audit rows, notifications and push, and publish its event."""
    parameters = {
        "audit_events": audit_rows,
        "notifications": build_notification_rows(notifications, now),
        "outbox_messages": build_push_rows(notifications, now),
        **build_invalidation(
            CHANGED_RESOURCES, user_ids=[owner.participant_id], coordinators_of=owner.study_id
        ),
    }
    await execute_statement(db_session, RECORD_CHANGE, parameters)
