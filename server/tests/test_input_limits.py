import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.factories import get_error, get_field_errors
from trialside.body_limit import MAX_BODY_BYTES, MAX_UPLOAD_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def test_body_at_the_limit_is_read(client):
    content = b"{}".ljust(MAX_BODY_BYTES)

    response = client.post("/auth/sign-in", content=content, headers=JSON_HEADERS)

    assert get_field_errors(response) == {"email": "required", "password": "required"}


@pytest.mark.parametrize("wrap_content", [bytes, lambda content: iter([content])])
def test_body_over_the_limit_is_refused_with_or_without_a_length(client, wrap_content):
    content = wrap_content(b"{}".ljust(MAX_BODY_BYTES + 1))

    response = client.post("/auth/sign-in", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")


def test_anonymous_upload_over_the_limit_is_refused(client):
    response = client.post("/documents", files={"file": bytes(MAX_UPLOAD_BYTES)})

    assert get_error(response) == (413, "too_large")


def test_long_first_socket_message_closes_the_socket(client, new_participant):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": new_participant.token, "padding": "x" * 4096})

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_page_size_over_the_limit_is_refused(participant):
    response = participant.get("/notifications", params={"limit": 201})

    assert get_field_errors(response) == {"limit": "out_of_range"}
