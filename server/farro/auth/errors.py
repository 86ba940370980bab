"""The errors of the account routes."""

from http import HTTPStatus

from farro.errors import ApiError

BEARER_CHALLENGE = {"WWW-Authenticate": "Bearer"}


class TokenExpiredError(ApiError):
    """The token is missing, invalid, expired or revoked."""

    status = HTTPStatus.UNAUTHORIZED
    code = "token_expired"

    def __init__(self) -> None:
        super().__init__("Sign in again to continue.", BEARER_CHALLENGE)


class AccountDeletedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("This account has been deleted.", BEARER_CHALLENGE)


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("The email or password is incorrect.", BEARER_CHALLENGE)


class EmailTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "email_taken"

    def __init__(self) -> None:
        super().__init__("An account with this email already exists.")


class IncorrectPasswordError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "incorrect_password"

    def __init__(self) -> None:
        super().__init__("Your current password is incorrect.")


class InvalidResetCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_reset_code"

    def __init__(self) -> None:
        super().__init__("That code is incorrect or has expired.")


TOKEN_ERRORS = (TokenExpiredError, AccountDeletedError)
