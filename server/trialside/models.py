"""Imports every model module, so that metadata is complete for Alembic and the tests."""

import trialside.account_security.models
import trialside.accounts.models
import trialside.audit.models
import trialside.documents.models
import trialside.enrolments.models
import trialside.faqs.models
import trialside.notifications.models
import trialside.outbox.models
import trialside.rate_limits.models
import trialside.studies.models
import trialside.team.models
import trialside.visit_templates.models
import trialside.visits.models  # noqa: F401
from trialside.database import Base

metadata = Base.metadata
