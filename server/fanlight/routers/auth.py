from http import HTTPStatus

from fastapi import APIRouter

from fanlight.models.account import Account, LoginRequest, RegisterRequest, TokenResponse
from fanlight.routers.dependencies import AppResources, CurrentCaller, DatabaseSession
from fanlight.services.accounts import create_account, verify_credentials
from fanlight.services.auth_sessions import issue_token, sign_out_caller

router = APIRouter(prefix="/auth", tags=["auth"])


async def commit_sign_in(
    session: DatabaseSession, resources: AppResources, *, account: Account, device_name: str | None
) -> TokenResponse:
    jwt_secret = resources.settings.jwt_secret.get_secret_value()
    token = issue_token(
        session, account_id=account.id, device_name=device_name, jwt_secret=jwt_secret
    )
    await session.commit()
    return TokenResponse(token=token)


@router.post("/register")
async def register_account(
    body: RegisterRequest, session: DatabaseSession, resources: AppResources
) -> TokenResponse:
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
    body: LoginRequest, session: DatabaseSession, resources: AppResources
) -> TokenResponse:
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
