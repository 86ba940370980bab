"""The rate limits of the account routes.

The lowest limit applies to an email and a client address together. The limit for an email
alone is higher, so a client at one address cannot lock the account's owner out.
"""

from datetime import timedelta
from uuid import UUID

from farro.rate_limits import RateLimit


def get_sign_up_limits(client_address: str) -> list[RateLimit]:
    return [RateLimit(f"sign-up/address/{client_address}", 300, timedelta(hours=1))]


def get_sign_in_failure_limits(email: str, client_address: str) -> list[RateLimit]:
    window = timedelta(minutes=15)
    return [
        RateLimit(f"sign-in/pair/{client_address}/{email}", 10, window),
        RateLimit(f"sign-in/email/{email}", 100, window),
        RateLimit(f"sign-in/address/{client_address}", 200, window),
    ]


def get_password_change_failure_limits(account_id: UUID) -> list[RateLimit]:
    return [RateLimit(f"password-change/account/{account_id}", 10, timedelta(minutes=15))]


def get_reset_request_limits(email: str, client_address: str) -> list[RateLimit]:
    window = timedelta(hours=1)
    return [
        RateLimit(f"reset-request/pair/{client_address}/{email}", 5, window),
        RateLimit(f"reset-request/email/{email}", 10, window),
        RateLimit(f"reset-request/address/{client_address}", 100, window),
    ]


def get_reset_failure_limits(email: str, client_address: str) -> list[RateLimit]:
    """Spans all of an email's codes, so a day of guessing succeeds at most 1 time in 50,000."""
    return [
        RateLimit(f"reset-confirm/pair/{client_address}/{email}", 10, timedelta(days=1)),
        RateLimit(f"reset-confirm/email/{email}", 20, timedelta(days=1)),
        RateLimit(f"reset-confirm/address/{client_address}", 100, timedelta(days=1)),
    ]
