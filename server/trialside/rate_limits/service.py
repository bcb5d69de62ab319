"""Fixed-window counters in PostgreSQL, which every API process shares.

They are written on AUTOCOMMIT connections, so that a request's rollback does not undo them.
"""

import math
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from trialside.context import AppContext
from trialside.digests import compute_digest
from trialside.errors import DomainError
from trialside.rate_limits.models import RateLimitCounter
from trialside.rate_limits.quotas import Quota


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(
            f"Too many attempts. Try again in {math.ceil(retry_after_seconds / 60)} min.",
            headers={"Retry-After": str(retry_after_seconds)},
        )


def get_counter_key(context: AppContext, quota: Quota) -> str:
    return compute_digest(quota.subject, context.settings.token_secret)


async def consume_quota(connection: AsyncConnection, *, context: AppContext, quota: Quota) -> None:
    now = context.clock()
    is_current = RateLimitCounter.expires_at > now
    result = await connection.execute(
        insert(RateLimitCounter)
        .values(key=get_counter_key(context, quota), attempt_count=1, expires_at=now + quota.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_current, RateLimitCounter.attempt_count + 1), else_=1),
                "expires_at": case(
                    (is_current, RateLimitCounter.expires_at), else_=now + quota.window
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > quota.max_attempts:
        raise RateLimitedError(retry_after_seconds=math.ceil((expires_at - now).total_seconds()))


async def consume_quotas(context: AppContext, quotas: Sequence[Quota]) -> None:
    """Count one attempt toward each quota in order; raise at the first that is exhausted."""
    async with context.database.autocommit_engine.connect() as connection:
        for quota in quotas:
            await consume_quota(connection, context=context, quota=quota)


async def refund_quotas(context: AppContext, quotas: Sequence[Quota]) -> None:
    async with context.database.autocommit_engine.connect() as connection:
        # One statement for each row: locking several at once could deadlock.
        for quota in quotas:
            await connection.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key == get_counter_key(context, quota))
                .values(attempt_count=RateLimitCounter.attempt_count - 1)
            )


@asynccontextmanager
async def limit_failures(context: AppContext, quotas: Sequence[Quota]) -> AsyncIterator[None]:
    """Count the block toward quotas only if it raises.

    The attempt is counted first and refunded on success, so parallel guesses cannot all pass
    the check before the first one fails.
    """
    await consume_quotas(context, quotas)
    yield
    await refund_quotas(context, quotas)


async def delete_expired_counters(db_session: AsyncSession, *, now: datetime) -> None:
    await db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
