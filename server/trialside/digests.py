import hmac

from pydantic import SecretStr


def compute_digest(text: str, secret: SecretStr) -> str:
    """Return the HMAC of text. Without secret, a copy of the database cannot reverse it."""
    key = b"trialside digest " + secret.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()
