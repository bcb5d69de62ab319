"""Every rate limit.

Each list is ordered from the narrowest subject to the widest, and an attempt that one quota
refuses does not count toward the later ones. One person therefore uses only a small part of the
quota of an address that a whole clinic shares.
"""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

QUARTER_HOUR = timedelta(minutes=15)
HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class Quota:
    subject: str
    max_attempts: int
    window: timedelta


def get_credential_quotas(action: str, *, email: str, address: str) -> list[Quota]:
    """Limit an anonymous caller's guesses at the password or mailed code of email."""
    return [
        Quota(f"{action} email={email} address={address}", 10, QUARTER_HOUR),
        Quota(f"{action} email={email}", 50, QUARTER_HOUR),
        Quota(f"{action} address={address}", 1000, QUARTER_HOUR),
    ]


def get_registration_quotas(*, email: str, address: str) -> list[Quota]:
    return [
        Quota(f"register email={email} address={address}", 10, QUARTER_HOUR),
        Quota(f"register address={address}", 200, QUARTER_HOUR),
    ]


def get_reset_mail_quotas(*, email: str, address: str) -> list[Quota]:
    return [
        Quota(f"reset-mail email={email}", 5, HOUR),
        Quota(f"reset-mail address={address}", 200, HOUR),
    ]


def get_redemption_quotas(*, user_id: UUID, address: str) -> list[Quota]:
    return [
        Quota(f"redeem user={user_id}", 10, QUARTER_HOUR),
        Quota(f"redeem address={address}", 1000, QUARTER_HOUR),
    ]


def get_password_check_quotas(*, user_id: UUID) -> list[Quota]:
    return [Quota(f"password-check user={user_id}", 10, QUARTER_HOUR)]


def get_sms_quotas(*, phone: str, coordinator_id: UUID) -> list[Quota]:
    return [
        Quota(f"sms phone={phone}", 5, HOUR),
        Quota(f"sms user={coordinator_id}", 100, HOUR),
    ]


def get_invitation_quotas(*, email: str, coordinator_id: UUID) -> list[Quota]:
    return [
        Quota(f"invite email={email} user={coordinator_id}", 10, HOUR),
        Quota(f"invite user={coordinator_id}", 50, HOUR),
    ]
