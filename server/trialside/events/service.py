"""Publishes events with NOTIFY, which PostgreSQL delivers only if the transaction commits."""

from collections.abc import Iterable
from typing import Any, TypedDict, Unpack
from uuid import UUID

from sqlalchemy import column, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.events.schemas import EVENT_CHANNEL, ChannelMessage, Resource

# Recipients are resolved at publication, so a membership change needs no socket bookkeeping.
NOTIFY_RECIPIENTS = text(f"""
    SELECT pg_notify(
        '{EVENT_CHANNEL}',
        json_build_object('user_id', user_id, 'resources', CAST(:resources AS text[]))::text
    ) AS result
    FROM (
        SELECT unnest(CAST(:user_ids AS uuid[])) AS user_id
        UNION
        SELECT user_id FROM study_coordinators WHERE study_id = :coordinators_of
        UNION
        SELECT participant_id FROM enrolments
        WHERE study_id = :participants_of AND status = 'active'
    ) AS recipients
""")
PUBLISH_INVALIDATION = select(NOTIFY_RECIPIENTS.columns(column("result")).subquery())


class Recipients(TypedDict, total=False):
    user_ids: Iterable[UUID | None]
    # Study ids.
    coordinators_of: UUID | None
    participants_of: UUID | None


def build_invalidation(
    resources: Iterable[Resource], **recipients: Unpack[Recipients]
) -> dict[str, Any]:
    """Return the parameters of PUBLISH_INVALIDATION."""
    return {
        "resources": list(resources),
        "user_ids": [user_id for user_id in recipients.get("user_ids", ()) if user_id is not None],
        "coordinators_of": recipients.get("coordinators_of"),
        "participants_of": recipients.get("participants_of"),
    }


async def publish_invalidation(
    db_session: AsyncSession, resources: Iterable[Resource], **recipients: Unpack[Recipients]
) -> None:
    """Tell the recipients to refetch resources."""
    await db_session.execute(PUBLISH_INVALIDATION, build_invalidation(resources, **recipients))


async def publish_revocation(db_session: AsyncSession, *, user_id: UUID, session_id: UUID) -> None:
    message = ChannelMessage(user_id=user_id, revoked_session_ids=[session_id])
    await db_session.execute(select(func.pg_notify(EVENT_CHANNEL, message.model_dump_json())))
