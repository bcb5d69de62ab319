"""The ETag of a participant's visit list.

xmin is the id of the transaction that last wrote a row. A digest of the xmin of every row behind
the list therefore changes with any write, and no write path has to maintain a counter.
Instructions need no part in it, because they change only together with their visit's version.
"""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

SELECT_DIGEST = text("""
    SELECT md5(coalesce(string_agg(
        concat_ws(' ', visits.id, visits.version, visits.xmin, studies.xmin, users.xmin), ','
        ORDER BY visits.id
    ), ''))
    FROM enrolments
    JOIN users ON users.id = enrolments.participant_id
    JOIN studies ON studies.id = enrolments.study_id
    JOIN visits ON visits.enrolment_id = enrolments.id
    WHERE enrolments.participant_id = :participant_id AND enrolments.status = 'active'
""")


async def get_plan_etag(db_session: AsyncSession, *, participant_id: UUID) -> str:
    digest = await db_session.scalar(SELECT_DIGEST, {"participant_id": participant_id})
    return f'"{digest}"'
