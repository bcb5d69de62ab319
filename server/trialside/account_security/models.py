from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base


class PasswordResetCode(Base):
    """One mailed code. Any password change deletes all of the user's codes."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_digest: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
