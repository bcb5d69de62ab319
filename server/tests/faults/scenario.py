"""A coordinator and a participant of a running Deployment, which uses the real clock."""

import json
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx2
import psycopg
from pydantic import SecretStr
from websockets.sync.client import connect

from tests.conftest import TOKEN_SECRET
from tests.support import factories
from tests.support.accounts import Account, get_password_hash
from tests.support.concurrency import WAIT_TIMEOUT_SECONDS, wait_until
from trialside.accounts.tokens import TokenClaims, encode_access_token


class Scenario:
    def __init__(self, deployment):
        self.deployment = deployment
        self.clients = [
            httpx2.Client(
                base_url=f"http://127.0.0.1:{port}",
                timeout=WAIT_TIMEOUT_SECONDS,
                # A connection for each request: a kept one would not survive a killed API.
                headers={"Connection": "close"},
                trust_env=False,
            )
            for port in deployment.api_ports
        ]
        self.coordinator = self.create_account("coordinator", "Clara Voss")
        self.participant = self.create_account("participant", "Mira Okafor")
        self.study = factories.create_study(self.coordinator)
        factories.enrol_participant(self.coordinator, self.study, self.participant)
        self.participant.patch("/me", json={"pushEnabled": True, "pushToken": uuid4().hex})

    def execute_sql(self, sql, parameters=None):
        with psycopg.connect(self.deployment.database_url) as connection:
            cursor = connection.execute(sql, parameters)
            return cursor.fetchall() if cursor.description else None

    def create_account(self, role, display_name):
        user_id, session_id = uuid4(), uuid4()
        email = f"{user_id}@example.org"
        self.execute_sql(
            "INSERT INTO users (id, email, password_hash, role, display_name, language,"
            " push_enabled, show_notification_details, created_at)"
            " VALUES (%s, %s, %s, %s, %s, 'en', false, false, now())",
            [user_id, email, get_password_hash(), role, display_name],
        )
        self.execute_sql(
            "INSERT INTO user_sessions (id, user_id, expires_at)"
            " VALUES (%s, %s, now() + interval '12 hours')",
            [session_id, user_id],
        )
        token = encode_access_token(TokenClaims(user_id, role, session_id), SecretStr(TOKEN_SECRET))
        return Account(self.clients[0], user_id=user_id, email=email, token=token)

    def send_post(self, account, path, body=None, *, api_index):
        headers = {"Authorization": f"Bearer {account.token}"}
        return self.clients[api_index].post(path, json=body, headers=headers)

    def build_visit(self, **fields):
        starts_at = datetime.now(UTC) + timedelta(days=1)
        return factories.build_visit(self.participant, startsAt=starts_at.isoformat(), **fields)

    def post_visit(self, body=None, *, api_index=0):
        body = body or self.build_visit()
        return self.send_post(self.coordinator, "/visits", body, api_index=api_index)

    def create_visit(self, body=None, *, api_index=0):
        return factories.read_json(self.post_visit(body, api_index=api_index), 201)["id"]

    def make_reminders_due(self):
        """Move the participant's visits 17 hours earlier, past their 8-hour reminders."""
        self.execute_sql(
            "UPDATE visits SET starts_at = starts_at - interval '17 hours',"
            " next_reminder_at = next_reminder_at - interval '17 hours' WHERE enrolment_id = %s",
            [self.participant.enrolment["id"]],
        )

    def list_visit_ids(self):
        return sorted(visit["id"] for visit in factories.list_items(self.participant, "/visits"))

    def list_notified_visit_ids(self, kind):
        items = factories.list_items(self.participant, "/notifications", limit=200)
        return sorted(item["visitId"] for item in items if item["kind"] == kind)

    def list_pushes(self):
        return self.deployment.gateway.list_pushes(self.participant.id)

    def list_pushed_visit_ids(self):
        """Return one visit id for each distinct message id, as a deduplicating gateway would."""
        return sorted({push["id"]: push["visitId"] for push in self.list_pushes()}.values())

    def wait_until_jobs_finish(self):
        sql = (
            "SELECT id FROM outbox_messages"
            " UNION SELECT id FROM visits WHERE next_reminder_at <= now()"
        )
        wait_until(lambda: not self.execute_sql(sql), "no message or reminder is pending")

    @contextmanager
    def block_inserts(self, table_name):
        """Stop writers of table_name mid-transaction; yield a function that waits for one."""
        sql = "SELECT 1 FROM pg_locks WHERE NOT granted AND relation = %s::regclass"
        with psycopg.connect(self.deployment.database_url) as connection:
            connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
            yield lambda: wait_until(lambda: self.execute_sql(sql, [table_name]), "a writer waits")

    @contextmanager
    def open_socket(self, *, api_index=0):
        url = f"ws://127.0.0.1:{self.deployment.api_ports[api_index]}/events"
        with connect(url, proxy=None, open_timeout=WAIT_TIMEOUT_SECONDS) as socket:
            socket.send(json.dumps({"token": self.participant.token}))
            assert receive_event(socket) == {"type": "ready"}
            yield socket


def receive_event(socket):
    """Return the next event other than a ping, or the last ping once the timeout has passed."""
    deadline = datetime.now(UTC) + timedelta(seconds=WAIT_TIMEOUT_SECONDS)
    while True:
        event = json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))
        if event["type"] != "ping" or datetime.now(UTC) > deadline:
            return event
