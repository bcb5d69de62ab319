"""Calls the API in process, as any demo user and at any past time."""

from datetime import datetime
from typing import Any
from uuid import UUID

from httpx2 import ASGITransport, AsyncClient

from dev.demo_data import PASSWORD
from trialside.accounts.models import Role, User
from trialside.accounts.passwords import password_context
from trialside.accounts.sessions import start_session
from trialside.app import create_app
from trialside.clock import get_utc_now
from trialside.context import AppContext
from trialside.gateways.protocols import Gateways
from trialside.settings import Settings

Json = dict[str, Any]


class DemoClient:
    def __init__(self, settings: Settings) -> None:
        self.now: datetime = get_utc_now()
        app = create_app(settings, Gateways(), lambda: self.now)
        self.context: AppContext = app.state.context
        self.http = AsyncClient(transport=ASGITransport(app), base_url="http://demo")
        self.password_hash = password_context.hash(PASSWORD)
        self.tokens: dict[str, str] = {}

    async def create_user(self, email: str, display_name: str, role: Role) -> UUID:
        user = User(
            email=email,
            display_name=display_name,
            role=role,
            password_hash=self.password_hash,
            created_at=self.now,
        )
        async with self.context.database.create_session() as db_session:
            db_session.add(user)
            await db_session.flush()
            # Started at the real time, the session is valid at every earlier one.
            self.tokens[email] = await start_session(
                db_session, user=user, secret=self.context.settings.token_secret, now=get_utc_now()
            )
            await db_session.commit()
        return user.id

    async def send_request(self, email: str, method: str, path: str, /, **body: Any) -> Json:
        headers = {"Authorization": f"Bearer {self.tokens[email]}"}
        response = await self.http.request(method, path, json=body, headers=headers)
        return response.json() if response.raise_for_status().content else {}

    async def upload_file(
        self, email: str, path: str, file: tuple[str, bytes], /, **fields: str
    ) -> Json:
        headers = {"Authorization": f"Bearer {self.tokens[email]}"}
        response = await self.http.post(path, data=fields, files={"file": file}, headers=headers)
        document: Json = response.raise_for_status().json()
        return document
