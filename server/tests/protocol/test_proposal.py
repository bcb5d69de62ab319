from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from trialside.schedules.proposal import propose_visit
from trialside.visit_templates.models import VisitTemplate

SATURDAY, SUNDAY = date(2027, 3, 6), date(2027, 3, 7)


def build_proposal(baseline_date, *, before=0, after=0, start_time="09:00"):
    template = VisitTemplate(
        id=uuid4(),
        title="Baseline",
        day_offset=0,
        window_before_days=before,
        window_after_days=after,
        start_time=start_time,
        duration_min=30,
        location="Room 2",
    )
    return propose_visit(
        template,
        baseline_date=baseline_date,
        timezone="Europe/Berlin",
        is_already_booked=False,
        now=datetime(2027, 3, 1, 8, tzinfo=UTC),
    )


@pytest.mark.parametrize(
    ("target_date", "before", "after", "expected_day"),
    [(SATURDAY, 3, 3, 5), (SUNDAY, 3, 3, 8), (SATURDAY, 0, 2, 8), (SUNDAY, 2, 0, 5)],
)
def test_weekend_date_moves_to_the_nearest_weekday_in_its_window(
    target_date, before, after, expected_day
):
    visit = build_proposal(target_date, before=before, after=after)

    assert (visit.date.day, visit.is_moved_from_weekend, visit.is_weekend) == (
        expected_day,
        True,
        False,
    )


def test_weekend_date_without_a_weekday_in_its_window_is_flagged():
    visit = build_proposal(SATURDAY, after=1)

    assert (visit.date, visit.is_moved_from_weekend, visit.is_weekend) == (SATURDAY, False, True)


@pytest.mark.parametrize("dst_date", [date(2027, 3, 28), date(2027, 10, 31)])
def test_skipped_or_repeated_clock_time_has_no_instant(dst_date):
    assert build_proposal(dst_date, start_time="02:30").starts_at is None


@pytest.mark.parametrize(("start_time", "expected"), [("08:59", True), ("09:01", False)])
def test_past_time_is_flagged(start_time, expected):
    assert build_proposal(date(2027, 3, 1), start_time=start_time).is_past is expected
