"""The account tables."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Account(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    """Always lowercase."""
    password_hash: str
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))


class AuthSession(SQLModel, table=True):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class PasswordResetCode(SQLModel, table=True):
    """An account's latest reset code."""

    __tablename__ = "password_reset_code"

    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    code_hash: str
    failure_count: int = 0
    expires_at: datetime
