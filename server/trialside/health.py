from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from trialside.dependencies import ReadSession
from trialside.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(db_session: ReadSession) -> Health:
    """Return 200 when the database answers and 503 when it does not."""
    await db_session.execute(select(1))
    return Health()
