"""The account routes."""

from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Response

from farro.auth import accounts, limits
from farro.auth.dependencies import CallerDependency, ClientAddressDependency
from farro.auth.errors import (
    TOKEN_ERRORS,
    EmailTakenError,
    IncorrectPasswordError,
    InvalidCredentialsError,
    InvalidResetCodeError,
)
from farro.auth.passwords import hash_password
from farro.auth.reset_codes import send_reset_code, verify_reset_code
from farro.auth.schemas import (
    AuthResponse,
    PasswordChangeRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignInRequest,
    SignUpRequest,
)
from farro.auth.sessions import create_session, revoke_session
from farro.config import SettingsDependency
from farro.database import DatabaseDependency, EngineDependency
from farro.errors import BODY_ERRORS, RateLimitedError, describe_errors
from farro.mail.mailer import MailerDependency
from farro.rate_limits import consume_attempt, refund_attempt

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup",
    status_code=HTTPStatus.CREATED,
    responses=describe_errors(*BODY_ERRORS, EmailTakenError, RateLimitedError),
)
async def sign_up(
    body: SignUpRequest,
    client_address: ClientAddressDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> AuthResponse:
    """Creates an account and signs it in."""
    await consume_attempt(database, limits.get_sign_up_limits(client_address))
    account = await accounts.create_account(database, body.email, body.password)
    return await create_session(database, account, settings.jwt_secret)


@router.post(
    "/signin", responses=describe_errors(*BODY_ERRORS, InvalidCredentialsError, RateLimitedError)
)
async def sign_in(
    body: SignInRequest,
    client_address: ClientAddressDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> AuthResponse:
    """Starts a session. An unknown email and an incorrect password get the same response."""
    failure_limits = limits.get_sign_in_failure_limits(body.email, client_address)
    await consume_attempt(database, failure_limits)
    account = await accounts.verify_credentials(database, body.email, body.password)
    if account is None:
        raise InvalidCredentialsError
    response = await create_session(database, account, settings.jwt_secret)
    await refund_attempt(database, failure_limits)
    return response


@router.get("/session", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(*TOKEN_ERRORS))
async def verify_session(_caller: CallerDependency) -> None:
    """Checks the token and changes nothing. Tells a client whether a deletion took effect."""


@router.post(
    "/signout", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(*TOKEN_ERRORS)
)
async def sign_out(caller: CallerDependency, database: DatabaseDependency) -> None:
    """Revokes the token of this request."""
    await revoke_session(database, caller.session_id)


@router.delete(
    "/account", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(*TOKEN_ERRORS)
)
async def delete_account(caller: CallerDependency, database: DatabaseDependency) -> None:
    """Deletes the account. Its tokens then get `account_deleted`."""
    await accounts.delete_account(database, caller.account.id)


@router.post(
    "/password",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(
        *TOKEN_ERRORS, *BODY_ERRORS, IncorrectPasswordError, RateLimitedError
    ),
)
async def change_password(
    body: PasswordChangeRequest, caller: CallerDependency, database: DatabaseDependency
) -> None:
    """Sets a new password and revokes every other session."""
    failure_limits = limits.get_password_change_failure_limits(caller.account.id)
    await consume_attempt(database, failure_limits)
    password_hash = await hash_password(body.new_password)
    account = await accounts.verify_credentials(
        database, caller.account.email, body.current_password
    )
    if account is None:
        raise IncorrectPasswordError
    await accounts.replace_password(database, account, password_hash, caller.session_id)
    await database.commit()
    await refund_attempt(database, failure_limits)


@router.post(
    "/password-reset/request",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    responses=describe_errors(*BODY_ERRORS, RateLimitedError),
)
async def request_password_reset(
    body: PasswordResetRequest,
    background_tasks: BackgroundTasks,
    client_address: ClientAddressDependency,
    database: DatabaseDependency,
    engine: EngineDependency,
    mailer: MailerDependency,
    settings: SettingsDependency,
) -> None:
    """Emails a reset code if the account exists. The response is the same either way."""
    await consume_attempt(database, limits.get_reset_request_limits(body.email, client_address))
    # Runs after the response, whose status and timing then cannot depend on the account.
    background_tasks.add_task(send_reset_code, engine, mailer, body.email, settings.jwt_secret)


@router.post(
    "/password-reset/confirm",
    responses=describe_errors(*BODY_ERRORS, InvalidResetCodeError, RateLimitedError),
)
async def confirm_password_reset(
    body: PasswordResetConfirmation,
    client_address: ClientAddressDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> AuthResponse:
    """Sets a new password, revokes every session and starts a new one."""
    failure_limits = limits.get_reset_failure_limits(body.email, client_address)
    await consume_attempt(database, failure_limits)
    password_hash = await hash_password(body.new_password)
    account = await verify_reset_code(database, body.email, body.code, settings.jwt_secret)
    await accounts.replace_password(database, account, password_hash)
    response = await create_session(database, account, settings.jwt_secret)
    await refund_attempt(database, failure_limits)
    return response
