from dataclasses import dataclass
from typing import Protocol

import structlog

logger = structlog.get_logger()


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


async def try_send_mail(mailer: Mailer, mail: Mail) -> bool:
    """Return whether the mail server accepted `mail`."""
    try:
        await mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.warning("mail_delivery_failed", error_type=str(error))
        return False
    return True
