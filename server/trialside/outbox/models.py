from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base

Channel = Literal["push", "sms"]


class OutboxMessage(Base):
    """A pending delivery, deleted once it is sent or abandoned.

    payload holds references, not text: the worker renders the message from current data, so an
    opt-out, a redaction or a reissued code also applies to a backlog.
    """

    __tablename__ = "outbox_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    channel: Mapped[Channel]
    payload: Mapped[dict[str, Any]]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
