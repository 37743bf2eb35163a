"""A mail stand-in, and the route through which end-to-end tests read it."""

from fastapi import APIRouter

from fanlight.gateways.mail import Mail


class InMemoryMailGateway:
    """Prints each mail and keeps it in the memory of this worker."""

    def __init__(self) -> None:
        self._mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self._mails.append(mail)
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}\n", flush=True)

    def list_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self._mails if mail.recipient == recipient.lower()]


def create_mail_router(gateway: InMemoryMailGateway) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/mail")
    async def list_mails(to: str) -> list[Mail]:
        """Return the mails sent to the address `to`, oldest first."""
        return gateway.list_mails(to)

    return router
