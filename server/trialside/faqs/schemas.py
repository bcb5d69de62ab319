from typing import Annotated
from uuid import UUID

from pydantic import Field

from trialside.schemas import ApiModel, PatchModel, StorableText, constrain_text

MAX_FAQS_PER_STUDY = 200

Category = Annotated[str, constrain_text(60), StorableText]
Question = Annotated[str, constrain_text(200), StorableText]
Answer = Annotated[str, constrain_text(4000), StorableText]


class FaqCreate(ApiModel):
    id: UUID
    study_id: UUID | None = Field(
        default=None, description="May be omitted by a coordinator who manages one study"
    )
    category: Category = "General"
    question: Question
    answer: Answer


class FaqUpdate(PatchModel):
    category: Category | None = None
    question: Question | None = None
    answer: Answer | None = None


class FaqReorder(ApiModel):
    study_id: UUID
    faq_ids: Annotated[list[UUID], Field(max_length=MAX_FAQS_PER_STUDY)]


class FaqCopy(ApiModel):
    study_id: UUID
    source_study_id: UUID


class FaqRead(ApiModel):
    id: UUID
    study_id: UUID
    category: str
    question: str
    answer: str
    sort_order: int
