from typing import get_args

import pytest

from tests.support.factories import (
    create_study,
    create_visit,
    enrol_participant,
    list_items,
    read_json,
)
from tests.support.visits import get_latest_notification
from trialside.notifications.schemas import NotificationEvent
from trialside.notifications.texts import load_locale
from trialside.schemas import Language


def get_unread_count(participant):
    return read_json(participant.get("/notifications"))["unreadCount"]


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Scan {time} on Tue 15 June at 09:00 (CEST)."),
        ("es", "Scan {time}: martes 15 de junio, 09:00 (CEST)."),
    ],
)
def test_text_gives_brussels_time_and_the_literal_title(
    coordinator, new_participant, language, expected
):
    study = create_study(coordinator, timezone="Europe/Brussels")
    enrol_participant(coordinator, study, new_participant)
    new_participant.patch("/me", json={"language": language})

    create_visit(coordinator, new_participant, title="Scan {time}", startsAt="2027-06-15T07:00:00Z")

    assert get_latest_notification(new_participant)["body"] == expected


@pytest.mark.parametrize("language", get_args(Language))
def test_every_event_has_text(language):
    locale = load_locale(language)

    assert locale.titles.keys() == locale.bodies.keys() == set(get_args(NotificationEvent))


def test_pages_are_newest_first_and_count_all_unread(coordinator, participant):
    visit_ids = [create_visit(coordinator, participant)["id"] for _ in range(3)]

    first = read_json(participant.get("/notifications", params={"limit": 2}))
    rest = list_items(participant, "/notifications", cursor=first["nextCursor"])

    assert [item["visitId"] for item in first["items"] + rest] == visit_ids[::-1]
    assert first["unreadCount"] == 3


def test_read_notification_leaves_the_unread_list(coordinator, participant, visit):
    create_visit(coordinator, participant)

    participant.post(f"/notifications/{get_latest_notification(participant)['id']}/read")

    [unread] = list_items(participant, "/notifications", unread=True)
    assert (unread["visitId"], get_unread_count(participant)) == (visit["id"], 1)


@pytest.mark.usefixtures("visit")
def test_repeated_read_keeps_the_first_time(participant, clock):
    path = f"/notifications/{get_latest_notification(participant)['id']}/read"
    participant.post(path)
    clock.advance(hours=1)

    assert participant.post(path).status_code == 204
    assert get_latest_notification(participant)["readAt"] == "2027-03-01T08:00:00Z"


@pytest.mark.usefixtures("visit")
def test_read_all_affects_only_the_caller(coordinator, participant, other_participant):
    create_visit(coordinator, other_participant)

    participant.post("/notifications/read-all")

    assert (get_unread_count(participant), get_unread_count(other_participant)) == (0, 1)
