from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from fanlight.models.account import Account, LoginRequest, RegisterRequest, TokenResponse
from fanlight.models.attempt import AttemptAction
from fanlight.models.password_reset import ConfirmPasswordResetRequest, PasswordResetRequest
from fanlight.routers.attempt_limiter import RequestLimiter
from fanlight.routers.dependencies import (
    AppResources,
    ConfiguredMailGateway,
    CurrentCaller,
    DatabaseSession,
)
from fanlight.services.accounts import create_account, set_password, verify_credentials
from fanlight.services.auth_sessions import issue_token, sign_out_caller
from fanlight.services.password_resets import (
    redeem_reset_code,
    send_reset_code,
)

router = APIRouter(prefix="/auth", tags=["auth"])


async def commit_sign_in(
    session: DatabaseSession, resources: AppResources, *, account: Account, device_name: str | None
) -> TokenResponse:
    jwt_secret = resources.settings.jwt_secret.get_secret_value()
    token = await issue_token(
        session, account_id=account.id, device_name=device_name, jwt_secret=jwt_secret
    )
    await session.commit()
    return TokenResponse(token=token)


@router.post("/register")
async def register_account(
    body: RegisterRequest, session: DatabaseSession, resources: AppResources
) -> TokenResponse:
    """Error code: `email_taken`."""
    account = await create_account(
        session,
        email=body.email,
        password=body.password,
        display_name=body.display_name,
        bcrypt_rounds=resources.settings.bcrypt_rounds,
    )
    return await commit_sign_in(session, resources, account=account, device_name=body.device_name)


@router.post("/login")
async def sign_in(
    body: LoginRequest, session: DatabaseSession, resources: AppResources, limiter: RequestLimiter
) -> TokenResponse:
    """Error codes: `invalid_credentials`, `too_many_attempts`."""
    async with limiter.count_failure(AttemptAction.SIGN_IN, email=body.email):
        account = await verify_credentials(
            session,
            email=body.email,
            password=body.password,
            bcrypt_rounds=resources.settings.bcrypt_rounds,
        )
    return await commit_sign_in(session, resources, account=account, device_name=body.device_name)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: DatabaseSession, caller: CurrentCaller) -> None:
    await sign_out_caller(session, caller=caller)
    await session.commit()


@router.post("/password-reset", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(
    body: PasswordResetRequest,
    resources: AppResources,
    mail_gateway: ConfiguredMailGateway,
    limiter: RequestLimiter,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a reset code if `email` has an account. The response is the same if it has none.

    Error codes: `mail_not_configured`, `too_many_attempts`.
    """
    await limiter.count_attempt(AttemptAction.REQUEST_RESET, email=body.email)
    # The account is looked up after the response, so the response time does not reveal it.
    background_tasks.add_task(
        send_reset_code,
        resources.session_factory,
        mail_gateway,
        email=body.email,
        secret=resources.settings.jwt_secret.get_secret_value(),
    )


@router.post("/password-reset/confirm")
async def confirm_password_reset(
    body: ConfirmPasswordResetRequest,
    session: DatabaseSession,
    resources: AppResources,
    limiter: RequestLimiter,
) -> TokenResponse:
    """Set the password, sign out every device and sign this one in.

    Error codes: `invalid_reset_code`, `too_many_attempts`.
    """
    secret = resources.settings.jwt_secret.get_secret_value()
    async with limiter.count_failure(AttemptAction.CONFIRM_RESET, email=body.email):
        account = await redeem_reset_code(session, email=body.email, code=body.code, secret=secret)
    await set_password(
        session,
        account=account,
        password=body.new_password,
        bcrypt_rounds=resources.settings.bcrypt_rounds,
    )
    return await commit_sign_in(session, resources, account=account, device_name=body.device_name)
