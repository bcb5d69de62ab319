from datetime import datetime
from typing import Literal
from uuid import UUID

from trialside.schemas import ApiModel
from trialside.visits.schemas import VisitRead

ActionItemKind = Literal["unseen_change", "reschedule_request", "missing_outcome", "expiring_code"]


class ActionItem(ApiModel):
    id: str
    kind: ActionItemKind
    enrolment_id: UUID
    participant_number: str
    participant_name: str | None
    phone: str | None
    code_expires_at: datetime | None
    visit: VisitRead | None


class ActionItemList(ApiModel):
    items: list[ActionItem]
    total_count: int
