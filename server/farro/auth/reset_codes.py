"""Issues and verifies the emailed codes that reset a password."""

import asyncio
import hmac
import secrets
import string
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from farro.auth.accounts import lock_account
from farro.auth.errors import InvalidResetCodeError
from farro.auth.models import Account, PasswordResetCode
from farro.auth.schemas import RESET_CODE_LENGTH
from farro.database import open_database
from farro.mail.mailer import Mailer, MailMessage

CODE_LIFETIME_MINUTES = 15
MAX_FAILURES_PER_CODE = 5


async def send_reset_code(
    engine: AsyncEngine, mailer: Mailer, email: str, secret: SecretStr
) -> None:
    """Replaces the account's previous code. Does nothing if `email` has no account."""
    code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    async with open_database(engine) as database:
        account = await lock_account(database, email)
        if account is None:
            return
        await database.merge(
            PasswordResetCode(
                account_id=account.id,
                code_hash=_hash_code(code, account, secret),
                failure_count=0,
                expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
        await database.commit()
    await asyncio.to_thread(mailer.send_message, _build_message(email, code))


async def verify_reset_code(
    database: AsyncSession, email: str, code: str, secret: SecretStr
) -> Account:
    """Returns the account, locked until the caller commits."""
    account = await lock_account(database, email)
    if account is None:
        raise InvalidResetCodeError
    reset_code = await database.get(PasswordResetCode, account.id)
    if (
        reset_code is None
        or reset_code.expires_at <= datetime.now(UTC)
        or reset_code.failure_count >= MAX_FAILURES_PER_CODE
    ):
        raise InvalidResetCodeError
    if not hmac.compare_digest(reset_code.code_hash, _hash_code(code, account, secret)):
        reset_code.failure_count += 1
        await database.commit()
        raise InvalidResetCodeError
    return account


def _hash_code(code: str, account: Account, secret: SecretStr) -> str:
    """Uses a keyed hash, because an unkeyed hash of six digits is trivial to reverse."""
    message = f"password-reset/{account.id}/{code}"
    return hmac.new(secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()


def _build_message(email: str, code: str) -> MailMessage:
    return MailMessage(
        recipient=email,
        subject="Reset your Farro password",
        body=(
            f"Your Farro code is {code}\n\n"
            "Enter it in the app to choose a new password.\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n\n"
            "If you did not ask for this code, you can ignore this email.\n"
            "Your password has not changed.\n"
        ),
    )
