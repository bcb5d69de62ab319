from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from trialside.accounts.models import User
from trialside.documents.models import Document
from trialside.enrolments.models import Enrolment
from trialside.gateways.protocols import PushMessage
from trialside.notifications.models import Notification
from trialside.notifications.schemas import NotificationDetails, NotificationEvent
from trialside.notifications.texts import render_private_text, render_schedule_text, render_text
from trialside.outbox.service import PushPayload


async def build_push(
    db_session: AsyncSession, *, message_id: UUID, payload: PushPayload
) -> PushMessage | None:
    """Return the message, or None if the participant must no longer receive it."""
    later = aliased(Notification)
    is_superseded = exists().where(
        later.enrolment_id == Notification.enrolment_id,
        later.sequence > Notification.sequence,
        later.visit_id == Notification.visit_id,
        later.kind != "reminder",
    )
    result = await db_session.execute(
        select(Notification, User, is_superseded)
        .join_from(Notification, Enrolment)
        .join(User)
        .outerjoin(Document, Document.id == Notification.document_id)
        .where(
            Notification.id == payload.notification_id,
            Enrolment.status == "active",
            Document.removed_at.is_(None),
        )
    )
    row = result.first()
    if row is None:
        return None
    notification, user, is_outdated = row
    details = NotificationDetails.model_validate(notification.details)
    if not user.push_enabled or user.push_token is None or details.event == "redacted":
        return None
    if payload.visit_count > 1:
        text = render_schedule_text(payload.visit_count, user.language)
    elif is_outdated:
        # A retry can arrive after a newer push, which its text must not contradict.
        event: NotificationEvent = "created" if details.event == "created" else "updated"
        text = render_private_text(event, user.language)
    elif user.show_notification_details:
        text = render_text(details, user.language)
    else:
        text = render_private_text(details.event, user.language)
    return PushMessage(
        id=message_id,
        user_id=user.id,
        push_token=user.push_token,
        title=text.title,
        body=text.body,
        visit_id=notification.visit_id if payload.visit_count == 1 else None,
        notification_id=notification.id,
    )
