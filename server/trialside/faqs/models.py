from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base


class Faq(Base):
    __tablename__ = "faqs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    study_id: Mapped[UUID] = mapped_column(ForeignKey("studies.id"), index=True)
    category: Mapped[str]
    question: Mapped[str]
    answer: Mapped[str]
    sort_order: Mapped[int]
