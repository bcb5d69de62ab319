"""The declarative base and the connection pools."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar, Literal

from pydantic_core import from_json, to_json
from sqlalchemy import (
    JSON,
    URL,
    ColumnElement,
    CursorResult,
    DateTime,
    Executable,
    MetaData,
    NullPool,
    Select,
    Text,
    bindparam,
    func,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CHECKOUT_TIMEOUT_SECONDS = 30
CONNECTION_ARGUMENTS = {"options": "-c timezone=UTC", "connect_timeout": 5}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
    }


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **options: Any) -> AsyncEngine:
    # hide_parameters keeps users' text and password hashes out of exception messages.
    return create_async_engine(
        parse_database_url(database_url),
        connect_args=CONNECTION_ARGUMENTS,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        **options,
    )


class Database:
    """The pools of one API process.

    Reads use an AUTOCOMMIT pool: it saves the BEGIN and ROLLBACK round trips, and a ROLLBACK
    would discard psycopg's prepared statements.
    """

    def __init__(self, database_url: str, *, pool_size: int) -> None:
        self.engine = create_database_engine(database_url, pool_size=pool_size, max_overflow=0)
        self.autocommit_engine = create_database_engine(
            database_url,
            pool_size=pool_size,
            max_overflow=0,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.create_read_session = async_sessionmaker(self.autocommit_engine)
        self.connection_slots = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Yield an AUTOCOMMIT connection, serving callers in order of arrival.

        The pool's own queue lets a new caller overtake a waiting one, which starves some requests
        under sustained load. Every session check passes through here.
        """
        try:
            async with asyncio.timeout(CHECKOUT_TIMEOUT_SECONDS):
                await self.connection_slots.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError("No connection became available") from error
        try:
            async with self.autocommit_engine.connect() as connection:
                yield connection
        finally:
            self.connection_slots.release()

    async def close_connections(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()


@asynccontextmanager
async def open_standalone_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yield an unpooled session, for commands and tasks that run in their own event loop."""
    engine = create_database_engine(database_url, poolclass=NullPool)
    async with engine.connect() as connection:
        db_session = AsyncSession(connection, expire_on_commit=False)
        async with db_session:
            yield db_session


async def execute_statement(
    db_session: AsyncSession, statement: Executable, parameters: Mapping[str, Any]
) -> CursorResult[*tuple[Any, ...]]:
    """Execute in the session's transaction, without the ORM's flush and result processing."""
    connection = await db_session.connection()
    return await connection.execute(statement, parameters)


async def insert_if_absent(db_session: AsyncSession, model: type[Base], **values: Any) -> bool:
    """Insert one row; return False if it conflicts with any unique constraint.

    A concurrent insert of the same key blocks until the other transaction ends.
    """
    statement = insert(model).on_conflict_do_nothing().returning(*model.__table__.primary_key)
    return (await execute_statement(db_session, statement, values)).first() is not None


def build_json_insert(model: type[Base], *conditions: ColumnElement[bool]) -> Insert:
    """Return an INSERT of the list of dicts in the parameter named after model's table.

    The SQL is the same for any number of rows, so it is prepared once and can be a CTE of another
    statement. Python-side column defaults do not apply: a missing key is NULL.
    """
    table_name = model.__tablename__
    column_names = [column.name for column in model.__table__.c if column.identity is None]
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table_name}"), bindparam(table_name, type_=JSON)
    ).table_valued(*column_names)
    return insert(model).from_select(column_names, select(rows).where(*conditions))


def aggregate_json(statement: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Return statement's rows, in order, as one JSON array of objects."""
    rows = select(statement.subquery().table_valued()).scalar_subquery()
    return func.array_to_json(func.array(rows), type_=JSON)
