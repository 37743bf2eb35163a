import logging

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from fanlight.gateways.mail import Mail, MailDeliveryError, MailGateway

logger = logging.getLogger(__name__)

templates = Environment(
    loader=PackageLoader("fanlight", "templates/mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
)


def render_mail(template_name: str, *, recipient: str, subject: str, **context: object) -> Mail:
    """Render both parts. `subject` becomes a header, so users' text belongs only in `context`."""
    return Mail(
        recipient=recipient,
        subject=subject,
        text=templates.get_template(f"{template_name}.txt").render(context, subject=subject),
        html=templates.get_template(f"{template_name}.html").render(context, subject=subject),
    )


async def deliver_mail(mail_gateway: MailGateway, mail: Mail) -> bool:
    """Send `mail` from background work, log a failure, and return whether it was sent."""
    try:
        await mail_gateway.send_mail(mail)
    except MailDeliveryError as error:
        logger.error("Mail was not sent: %s", error)
        return False
    return True
