"""Creates, verifies, updates and deletes accounts."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from farro.auth.errors import EmailTakenError
from farro.auth.models import Account, AuthSession, PasswordResetCode
from farro.auth.passwords import hash_password, verify_password


async def create_account(database: AsyncSession, email: str, password: str) -> Account:
    """The caller commits."""
    account = Account(email=email, password_hash=await hash_password(password))
    database.add(account)
    try:
        await database.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    return account


async def lock_account(database: AsyncSession, email: str) -> Account | None:
    """Serializes changes to an account's password, sessions and reset code until the commit."""
    result = await database.exec(
        select(Account)
        .where(Account.email == email)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return result.first()


async def verify_credentials(database: AsyncSession, email: str, password: str) -> Account | None:
    """Returns the account, locked until the caller commits, or None if the credentials fail."""
    result = await database.exec(select(Account.password_hash).where(Account.email == email))
    password_hash = result.first()
    # Releases the connection while Argon2 runs.
    await database.commit()

    if password_hash is None:
        # Makes an unknown email take as long as an incorrect password.
        await hash_password(password)
        return None
    if not await verify_password(password, password_hash):
        return None

    # The password can have been changed, or the account deleted, while Argon2 ran.
    account = await lock_account(database, email)
    return account if account and account.password_hash == password_hash else None


async def replace_password(
    database: AsyncSession,
    account: Account,
    password_hash: str,
    retained_session_id: UUID | None = None,
) -> None:
    """Also revokes the reset code and all sessions but `retained_session_id`.

    The caller locks `account` first and commits afterwards.
    """
    account.password_hash = password_hash
    await database.exec(
        delete(AuthSession).where(
            col(AuthSession.account_id) == account.id, col(AuthSession.id) != retained_session_id
        )
    )
    await database.exec(
        delete(PasswordResetCode).where(col(PasswordResetCode.account_id) == account.id)
    )


async def delete_account(database: AsyncSession, account_id: UUID) -> None:
    await database.exec(delete(Account).where(col(Account.id) == account_id))
    await database.commit()
