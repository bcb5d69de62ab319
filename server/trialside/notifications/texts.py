"""Renders a notification's title and body, with times in the study's time zone."""

from datetime import datetime
from functools import cache
from pathlib import Path
from typing import NamedTuple
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from trialside.notifications.schemas import NotificationDetails, NotificationEvent
from trialside.schemas import Language


class NotificationText(NamedTuple):
    title: str
    body: str


class Locale(BaseModel):
    weekdays: str
    months: str
    time: str
    private_body: str
    schedule_title: str
    titles: dict[NotificationEvent, str]
    bodies: dict[NotificationEvent, str]


@cache
def load_locale(language: Language) -> Locale:
    path = Path(__file__).with_name("locales") / f"{language}.json"
    return Locale.model_validate_json(path.read_bytes())


def format_time(instant: datetime, timezone: str, locale: Locale) -> str:
    local_time = instant.astimezone(ZoneInfo(timezone))
    return locale.time.format(
        weekday=locale.weekdays.split()[local_time.weekday()],
        day=local_time.day,
        month=locale.months.split()[local_time.month - 1],
        clock_time=f"{local_time:%H:%M}",
        zone=local_time.tzname(),
    )


def render_text(details: NotificationDetails, language: Language) -> NotificationText:
    locale = load_locale(language)
    starts_at, timezone = details.starts_at, details.study_timezone
    body = locale.bodies[details.event].format(
        time=format_time(starts_at, timezone, locale) if starts_at and timezone else None,
        visit_title=details.visit_title,
        document_title=details.document_title,
        instructions=" ".join(details.instruction_texts or []),
        note=details.note,
    )
    return NotificationText(locale.titles[details.event], body)


def render_private_text(event: NotificationEvent, language: Language) -> NotificationText:
    """Return text for a lock screen: it names no study, visit, instruction or document."""
    locale = load_locale(language)
    return NotificationText(locale.titles[event], locale.private_body)


def render_schedule_text(visit_count: int, language: Language) -> NotificationText:
    locale = load_locale(language)
    title = locale.schedule_title.format(visit_count=visit_count)
    return NotificationText(title, locale.private_body)
