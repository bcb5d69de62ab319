"""Pure date rules. Offsets are calendar days, so a clock time holds across a DST change."""

from calendar import SATURDAY, SUNDAY
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from trialside.schedules.schemas import ProposedVisit
from trialside.visit_templates.models import VisitTemplate

# Days to the adjacent weekdays, nearest first.
WEEKEND_SHIFTS = {SATURDAY: (-1, 2), SUNDAY: (1, -2)}


def get_window(template: VisitTemplate, baseline_date: date) -> tuple[date, date]:
    return (
        baseline_date + timedelta(days=template.day_offset - template.window_before_days),
        baseline_date + timedelta(days=template.day_offset + template.window_after_days),
    )


def move_off_weekend(target_date: date, window: tuple[date, date]) -> date:
    """Return the nearest weekday inside window, or target_date if there is none."""
    for shift in WEEKEND_SHIFTS.get(target_date.weekday(), ()):
        candidate = target_date + timedelta(days=shift)
        if window[0] <= candidate <= window[1]:
            return candidate
    return target_date


def is_unambiguous(local_time: datetime) -> bool:
    """The two folds differ exactly when a DST change skips or repeats local_time."""
    return local_time.replace(fold=0).utcoffset() == local_time.replace(fold=1).utcoffset()


def propose_visit(
    template: VisitTemplate,
    *,
    baseline_date: date,
    timezone: str,
    is_already_booked: bool,
    now: datetime,
) -> ProposedVisit:
    window = get_window(template, baseline_date)
    target_date = baseline_date + timedelta(days=template.day_offset)
    visit_date = move_off_weekend(target_date, window)
    local_time = datetime.combine(
        visit_date, time.fromisoformat(template.start_time), ZoneInfo(timezone)
    )
    starts_at = local_time.astimezone(UTC)
    return ProposedVisit(
        template_id=template.id,
        title=template.title,
        date=visit_date,
        start_time=template.start_time,
        starts_at=starts_at if is_unambiguous(local_time) else None,
        duration_min=template.duration_min,
        location=template.location,
        window_start=window[0],
        window_end=window[1],
        is_moved_from_weekend=visit_date != target_date,
        is_weekend=visit_date.weekday() in WEEKEND_SHIFTS,
        is_past=starts_at <= now,
        is_already_booked=is_already_booked,
    )
