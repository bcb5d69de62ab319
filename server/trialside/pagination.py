"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Row, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from trialside.errors import InvalidFieldsError
from trialside.schemas import ApiModel, Instant, StorableText

Item = TypeVar("Item")
SortKey = Sequence[InstrumentedAttribute[Any]]


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1024)] = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]

CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(Instant),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)]),
    str: TypeAdapter(Annotated[str, Field(min_length=1), StorableText]),
    UUID: TypeAdapter(UUID),
}


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_key: SortKey) -> list[Any]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            literal(CURSOR_VALUE_ADAPTERS[key.type.python_type].validate_python(value), key.type)
            for key, value in zip(sort_key, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidFieldsError({"cursor": "invalid"}) from error


async def fetch_page(
    db_session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    sort_key: SortKey,
    page: PageRequest,
    is_descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor. sort_key must be unique within statement."""
    if page.cursor:
        key, boundary = tuple_(*sort_key), tuple_(*decode_cursor(page.cursor, sort_key))
        statement = statement.where(key < boundary if is_descending else key > boundary)
    statement = (
        statement.add_columns(*(key.label(f"cursor_{key.key}") for key in sort_key))
        .order_by(*(key.desc() if is_descending else key for key in sort_key))
        .limit(page.limit + 1)
    )
    rows = (await db_session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(rows[page.limit - 1][-len(sort_key) :])
