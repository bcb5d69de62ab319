from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base

# An invitation is "unsent" until the mail server accepts its mail; it is then "pending".
InvitationStatus = Literal["unsent", "pending", "accepted"]


class StudyInvitation(Base):
    __tablename__ = "study_invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    study_id: Mapped[UUID] = mapped_column(ForeignKey("studies.id"), index=True)
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    code_digest: Mapped[str]
    status: Mapped[InvitationStatus]
    expires_at: Mapped[datetime]
