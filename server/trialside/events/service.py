"""Publishes events with NOTIFY, which PostgreSQL delivers only if the transaction commits."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.events.schemas import EVENT_CHANNEL, ChannelMessage, Resource

# Recipients are resolved at publication, so a membership change needs no socket bookkeeping.
PUBLISH_INVALIDATION = text(f"""
    SELECT pg_notify(
        '{EVENT_CHANNEL}',
        json_build_object('user_id', user_id, 'resources', CAST(:resources AS text[]))::text
    )
    FROM (
        SELECT unnest(CAST(:user_ids AS uuid[])) AS user_id
        UNION
        SELECT user_id FROM study_coordinators WHERE study_id = :coordinators_of
        UNION
        SELECT participant_id FROM enrolments
        WHERE study_id = :participants_of AND status = 'active'
    ) AS recipients
""")


async def publish_invalidation(
    db_session: AsyncSession,
    resources: Iterable[Resource],
    *,
    user_ids: Iterable[UUID | None] = (),
    coordinators_of: UUID | None = None,
    participants_of: UUID | None = None,
) -> None:
    """Tell the recipients to refetch resources. The last two parameters are study ids."""
    await db_session.execute(
        PUBLISH_INVALIDATION,
        {
            "resources": list(resources),
            "user_ids": [user_id for user_id in user_ids if user_id is not None],
            "coordinators_of": coordinators_of,
            "participants_of": participants_of,
        },
    )


async def publish_revocation(db_session: AsyncSession, *, user_id: UUID, session_id: UUID) -> None:
    message = ChannelMessage(user_id=user_id, revoked_session_ids=[session_id])
    await db_session.execute(select(func.pg_notify(EVENT_CHANNEL, message.model_dump_json())))
