from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base


class RateLimitCounter(Base):
    """The attempts of one subject within one fixed window."""

    __tablename__ = "rate_limit_counters"

    # A keyed digest, so that the table holds no email, phone number or address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
