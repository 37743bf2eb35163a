from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.config import Settings
from fanlight.database import SessionFactory
from fanlight.errors import InvalidTokenError, MailNotConfiguredError
from fanlight.gateways import Gateways
from fanlight.gateways.mail import MailGateway
from fanlight.models.member import Member
from fanlight.services.auth_sessions import Caller, renew_auth_session, verify_token
from fanlight.services.members import check_admin_role
from fanlight.services.realtime.hub import RealtimeHub


@dataclass(frozen=True)
class Resources:
    """What one worker shares between requests."""

    settings: Settings
    gateways: Gateways
    session_factory: SessionFactory
    hub: RealtimeHub


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.session_factory() as session:
        yield session


# The function scope returns the connection to the pool before a slow client reads the response.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_token(session: AsyncSession, *, token: str, settings: Settings) -> Caller:
    jwt_secret = settings.jwt_secret.get_secret_value()
    caller = await verify_token(session, token=token, jwt_secret=jwt_secret)
    if renew_auth_session(caller.auth_session):
        await session.commit()
    return caller


async def get_caller(
    session: DatabaseSession, resources: AppResources, credentials: BearerCredentials
) -> Caller:
    if credentials is None:
        raise InvalidTokenError("the Authorization header has no bearer token")
    return await authenticate_token(
        session, token=credentials.credentials, settings=resources.settings
    )


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_current_member(caller: CurrentCaller) -> Member:
    return caller.require_member()


CurrentMember = Annotated[Member, Depends(get_current_member)]


async def get_current_admin(member: CurrentMember) -> Member:
    check_admin_role(member)
    return member


CurrentAdmin = Annotated[Member, Depends(get_current_admin)]


async def get_mail_gateway(resources: AppResources) -> MailGateway:
    if resources.gateways.mail is None:
        raise MailNotConfiguredError("SMTP_HOST is not set")
    return resources.gateways.mail


ConfiguredMailGateway = Annotated[MailGateway, Depends(get_mail_gateway)]
