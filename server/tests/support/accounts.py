"""Signed-in test accounts, created without the cost of hashing a password for each."""

from contextlib import contextmanager
from functools import cache, partialmethod
from uuid import UUID, uuid4

from trialside.accounts.models import User
from trialside.accounts.passwords import password_context
from trialside.accounts.sessions import start_session

PASSWORD = "correct horse battery"


@cache
def get_password_hash():
    return password_context.hash(PASSWORD)


def run_in_transaction(client, operation):
    """Await operation(db_session) in the app's event loop, commit, and return its result."""

    async def run_operation():
        async with client.app.state.context.database.create_session() as db_session:
            result = await operation(db_session)
            await db_session.commit()
            return result

    return client.portal.call(run_operation)


class Account:
    """Sends requests with one user's bearer token."""

    def __init__(self, client, *, user_id, email, token=None):
        self.client = client
        self.id = str(user_id)
        self.email = email
        self.token = token
        self.enrolment = None

    def request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def sign_in(self, password=PASSWORD):
        return self.client.post("/auth/sign-in", json={"email": self.email, "password": password})

    def renew_session(self):
        """Replace the token with that of a new session, as after the clock has moved."""
        context = self.client.app.state.context

        async def create_token(db_session):
            user = await db_session.get_one(User, UUID(self.id))
            secret = context.settings.token_secret
            return await start_session(db_session, user=user, secret=secret, now=context.clock())

        self.token = run_in_transaction(self.client, create_token)

    @contextmanager
    def open_socket(self):
        with self.client.websocket_connect("/events") as socket:
            socket.send_json({"token": self.token})
            assert socket.receive_json() == {"type": "ready"}
            yield socket


def create_account(client, role, display_name):
    user = User(
        id=uuid4(),
        email=f"{uuid4().hex[:12]}@example.org",
        password_hash=get_password_hash(),
        role=role,
        display_name=display_name,
        created_at=client.app.state.context.clock(),
    )

    async def add_user(db_session):
        db_session.add(user)

    run_in_transaction(client, add_user)
    account = Account(client, user_id=user.id, email=user.email)
    account.renew_session()
    return account
