import asyncio
import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from uuid import uuid4

import pytest

from trialside.gateways.factory import create_gateways
from trialside.gateways.protocols import GatewayError, Gateways, SmsMessage
from trialside.settings import Settings

MESSAGE = SmsMessage(id=uuid4(), phone="+493023125021", body="Su código es K7RM4XQ9")


class RecordingHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.headers, body))
        self.send_response(self.server.status_code)
        self.end_headers()


@pytest.fixture
def http_server():
    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.requests = []
        server.status_code = 202
        Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@pytest.fixture
def sms_gateway(settings, http_server):
    url = f"http://127.0.0.1:{http_server.server_port}/sms"
    values = {**dict(settings), "sms_gateway_url": url, "sms_gateway_token": "gateway-token"}
    return create_gateways(Settings(**values)).sms


def test_no_channel_exists_unless_configured(settings):
    assert create_gateways(settings) == Gateways()


def test_message_is_posted_with_the_token_and_an_idempotency_key(sms_gateway, http_server):
    asyncio.run(sms_gateway.send(MESSAGE))

    [(headers, body)] = http_server.requests
    assert body == {"id": str(MESSAGE.id), "phone": MESSAGE.phone, "body": MESSAGE.body}
    assert headers["Authorization"] == "Bearer gateway-token"
    assert headers["Idempotency-Key"] == str(MESSAGE.id)


@pytest.mark.parametrize("status_code", [302, 400, 503])
def test_response_other_than_2xx_is_a_failure(sms_gateway, http_server, status_code):
    http_server.status_code = status_code

    with pytest.raises(GatewayError, match=str(status_code)):
        asyncio.run(sms_gateway.send(MESSAGE))
