"""The audit trail as CSV for spreadsheets."""

import csv
import io
import json
import unicodedata
from collections.abc import AsyncIterator, Iterable, Sequence
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from trialside.audit.queries import list_audit_events
from trialside.audit.schemas import AuditEventRead
from trialside.database import Database
from trialside.pagination import PageRequest

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
EXPORT_PAGE_SIZE = 500
HEADER = (
    "Event",
    "Time (UTC)",
    "Time (study)",
    "Actor",
    "Role",
    "Action",
    "Record type",
    "Record ID",
    "Participant number",
    "Old values",
    "New values",
    "Reason",
)


def escape_formula(cell: str) -> str:
    is_formula = unicodedata.normalize("NFKC", cell).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


def format_values(values: dict[str, Any] | None) -> str:
    return json.dumps(values, ensure_ascii=False) if values else ""


def format_event(event: AuditEventRead, zone: ZoneInfo) -> Sequence[str]:
    return (
        str(event.id),
        f"{event.created_at:%Y-%m-%d %H:%M:%S}",
        f"{event.created_at.astimezone(zone):%Y-%m-%d %H:%M:%S}",
        event.actor_name,
        event.actor_role,
        event.action,
        event.entity_type,
        str(event.entity_id),
        event.participant_number or "",
        format_values(event.old_values),
        format_values(event.new_values),
        event.reason or "",
    )


def format_csv(rows: Iterable[Sequence[str]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(map(escape_formula, row) for row in rows)
    return buffer.getvalue()


async def stream_audit_csv(
    database: Database, *, study_id: UUID, timezone: str
) -> AsyncIterator[str]:
    """Yield the trail oldest first, holding no connection while the client reads."""
    yield BYTE_ORDER_MARK + format_csv([HEADER])
    cursor = None
    while True:
        async with database.create_read_session() as db_session:
            page = await list_audit_events(
                db_session,
                study_id=study_id,
                page=PageRequest(cursor, EXPORT_PAGE_SIZE),
                is_descending=False,
            )
        yield format_csv(format_event(event, ZoneInfo(timezone)) for event in page.items)
        cursor = page.next_cursor
        if cursor is None:
            return
