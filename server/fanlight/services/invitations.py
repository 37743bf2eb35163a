from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import InviteeIsMemberError
from fanlight.gateways.mail import Mail, parse_recipient
from fanlight.models.agency import Agency
from fanlight.models.member import Member
from fanlight.services.accounts import find_account
from fanlight.services.mails import render_mail


async def build_invitation_mail(session: AsyncSession, *, inviter: Member, email: str) -> Mail:
    invitee = await find_account(session, email=email)
    if invitee and invitee.agency_id == inviter.agency_id:
        raise InviteeIsMemberError(f"email belongs to member_id={invitee.id}")

    agency = await session.get_one(Agency, inviter.agency_id)
    return render_mail(
        "invitation",
        recipient=parse_recipient(email).addr_spec,
        subject="Join your team on Fanlight",
        inviter_name=inviter.display_name,
        agency_name=agency.name,
        invite_code=agency.invite_code,
    )
