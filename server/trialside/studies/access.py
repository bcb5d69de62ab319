"""Scopes queries to the studies that a coordinator manages."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from trialside.errors import NotFoundError
from trialside.studies.models import Study, StudyCoordinator


def is_managed_by(
    study_id: InstrumentedAttribute[UUID], coordinator_id: UUID | BindParameter[UUID]
) -> ColumnElement[bool]:
    return study_id.in_(
        select(StudyCoordinator.study_id).where(StudyCoordinator.user_id == coordinator_id)
    )


async def get_managed_study(
    db_session: AsyncSession, *, study_id: UUID, coordinator_id: UUID, lock: bool = False
) -> Study:
    """Return the study or raise NotFoundError. lock serializes changes within one study."""
    statement = select(Study).where(Study.id == study_id, is_managed_by(Study.id, coordinator_id))
    if lock:
        statement = statement.with_for_update(key_share=True)
    study = await db_session.scalar(statement)
    if study is None:
        raise NotFoundError(f"No study with study_id={study_id}")
    return study
