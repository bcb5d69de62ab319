"""Bearer tokens. They have no exp claim: the session row decides whether one is valid."""

from dataclasses import dataclass
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from trialside.accounts.models import Role
from trialside.errors import UnauthorizedError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    role: Role
    session_id: UUID


@cache
def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_access_token(claims: TokenClaims, secret: SecretStr) -> str:
    payload = {"sub": str(claims.user_id), "role": claims.role, "sid": str(claims.session_id)}
    return jwt.encode(payload, load_key(secret), ALGORITHM)


# The result depends only on the arguments. Failures are not cached.
@lru_cache(maxsize=10_000)
def decode_access_token(token: str, secret: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(token, load_key(secret), algorithms=[ALGORITHM])
        return TokenClaims(UUID(payload["sub"]), payload["role"], UUID(payload["sid"]))
    except (jwt.InvalidTokenError, KeyError, ValueError) as error:
        raise UnauthorizedError("Bearer token is invalid") from error
