"""Writes notification rows and their pushes."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.database import build_json_insert, execute_statement
from trialside.enrolments.models import Enrolment
from trialside.notifications.models import Notification, NotificationKind
from trialside.notifications.schemas import NotificationDetails, NotificationEvent, Recipient
from trialside.notifications.texts import render_text
from trialside.outbox.service import PushPayload, build_outbox_rows, enqueue_messages
from trialside.schemas import Language
from trialside.studies.models import Study

KINDS_BY_EVENT: dict[NotificationEvent, NotificationKind] = {
    "created": "new_appointment",
    "moved": "appointment_change",
    "updated": "appointment_change",
    "cancelled": "appointment_change",
    "reinstated": "appointment_change",
    "voided": "appointment_change",
    "reschedule_declined": "appointment_change",
    "instructions_changed": "instruction",
    "instruction_reminder": "reminder",
    "visit_reminder": "reminder",
    "document_added": "document",
    "document_updated": "document",
}
# The fields of Recipient, from enrolments joined to users.
RECIPIENT_COLUMNS = (
    Enrolment.id.label("enrolment_id"),
    Enrolment.participant_id,
    func.coalesce(User.language, "en").label("participant_language"),
    User.push_enabled.is_(True).label("is_push_enabled"),
)
INSERT_NOTIFICATIONS = build_json_insert(Notification).on_conflict_do_nothing()


@dataclass(frozen=True)
class NewNotification:
    recipient: Recipient
    details: NotificationDetails
    visit_id: UUID | None = None
    document_id: UUID | None = None
    id: UUID = field(default_factory=uuid4)


def build_content(details: NotificationDetails, language: Language) -> dict[str, Any]:
    text = render_text(details, language)
    stored_details = details.model_dump(mode="json", exclude_none=True)
    return {"title": text.title, "body": text.body, "details": stored_details}


def build_notification_rows(
    notifications: Sequence[NewNotification], now: datetime
) -> list[dict[str, Any]]:
    return [
        {
            "id": notification.id,
            "enrolment_id": notification.recipient.enrolment_id,
            "kind": KINDS_BY_EVENT[notification.details.event],
            "visit_id": notification.visit_id,
            "document_id": notification.document_id,
            "created_at": now,
            **build_content(notification.details, notification.recipient.participant_language),
        }
        for notification in notifications
    ]


def build_push_rows(
    notifications: Sequence[NewNotification], now: datetime
) -> list[dict[str, Any]]:
    """Return one outbox row for each recipient who has opted in."""
    pushes: dict[UUID, PushPayload] = {}
    for notification in notifications:
        recipient = notification.recipient
        if recipient.enrolment_id in pushes:
            pushes[recipient.enrolment_id].visit_count += 1
        elif recipient.is_push_enabled:
            pushes[recipient.enrolment_id] = PushPayload(notification_id=notification.id)
    return build_outbox_rows("push", pushes.values(), now)


async def save_notifications(
    db_session: AsyncSession, notifications: Sequence[NewNotification], *, now: datetime
) -> None:
    """Insert the rows, skipping any id that exists. No push is enqueued."""
    rows = build_notification_rows(notifications, now)
    await execute_statement(db_session, INSERT_NOTIFICATIONS, {"notifications": rows})


async def redact_notifications(
    db_session: AsyncSession, *, recipient: Recipient, visit_id: UUID, now: datetime
) -> None:
    content = build_content(NotificationDetails(event="redacted"), recipient.participant_language)
    await db_session.execute(
        update(Notification)
        .where(
            Notification.enrolment_id == recipient.enrolment_id, Notification.visit_id == visit_id
        )
        .values(visit_id=None, read_at=func.coalesce(Notification.read_at, now), **content)
    )


async def notify_about_document(
    db_session: AsyncSession,
    *,
    study: Study,
    enrolment_id: UUID | None,
    document_id: UUID,
    document_title: str,
    is_new: bool,
    now: datetime,
) -> None:
    """Notify enrolment_id, or every active participant of study if it is None."""
    statement = (
        select(*RECIPIENT_COLUMNS)
        .join_from(Enrolment, User)
        .where(Enrolment.study_id == study.id, Enrolment.status == "active")
    )
    if enrolment_id is not None:
        statement = statement.where(Enrolment.id == enrolment_id)
    recipients = [Recipient.from_row(row) for row in await db_session.execute(statement)]
    details = NotificationDetails(
        event="document_added" if is_new else "document_updated",
        study_name=study.name,
        study_timezone=study.timezone,
        document_title=document_title,
    )
    notifications = [NewNotification(item, details, document_id=document_id) for item in recipients]
    await save_notifications(db_session, notifications, now=now)
    await enqueue_messages(db_session, build_push_rows(notifications, now))
