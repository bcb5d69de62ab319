"""A participant's whole visit list, the app's most frequent request, in one statement.

The statement checks the session, computes the ETag and, only if the client's differs, builds the
list. All three see one snapshot.

xmin is the id of the transaction that last wrote a row. A digest of the xmin of every row behind
the list therefore changes with any write, and no write path has to maintain a counter.
Instructions need no part in it, because they change only together with their visit's version.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, bindparam, case, cast, func, literal_column, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from trialside.accounts.models import UserSession
from trialside.accounts.sessions import SELECT_CALLER, query_session
from trialside.context import AppContext
from trialside.database import aggregate_json
from trialside.enrolments.models import Enrolment
from trialside.pagination import Page
from trialside.visits.models import Visit
from trialside.visits.queries import SELECT_RECORDS
from trialside.visits.schemas import VisitRead

VisitPage = Page[VisitRead]

SELECT_OWN = SELECT_RECORDS.where(
    Enrolment.participant_id == UserSession.user_id, Enrolment.status == "active"
).correlate(UserSession)
ROW_VERSION = literal_column(
    "concat_ws(' ', visits.id, visits.version, visits.xmin, studies.xmin, users.xmin)", Text
)
DIGEST = SELECT_OWN.with_only_columns(
    func.md5(func.concat(func.array_agg(aggregate_order_by(ROW_VERSION, Visit.id)))).label("value")
).lateral("digest")
VISITS_JSON = aggregate_json(
    SELECT_OWN.with_only_columns(
        *(column for column in SELECT_OWN.selected_columns if column.key in VisitRead.model_fields)
    ).order_by(Visit.starts_at, Visit.id)
)
SELECT_PLAN = SELECT_CALLER.join(DIGEST, true()).add_columns(
    DIGEST.c.value.label("digest"),
    case(
        (
            func.strpos(bindparam("if_none_match", type_=Text), DIGEST.c.value) == 0,
            cast(VISITS_JSON, Text),
        )
    ).label("visits_json"),
)


@dataclass(frozen=True)
class Plan:
    etag: str
    # None if the client's copy is current.
    visits: VisitPage | None


async def read_plan(context: AppContext, *, session_id: UUID, if_none_match: str) -> Plan:
    async with context.database.connect() as connection:
        _, row = await query_session(
            connection,
            SELECT_PLAN,
            session_id=session_id,
            now=context.clock(),
            if_none_match=if_none_match,
        )
    etag = f'"{row.digest}"'
    if row.visits_json is None:
        return Plan(etag, None)
    return Plan(etag, VisitPage.model_validate_json(f'{{"items": {row.visits_json}}}'))
