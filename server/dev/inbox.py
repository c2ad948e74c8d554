"""The stand-in for the mail server, and `GET /dev/mail` to read what it received."""

from pathlib import Path
from typing import cast

from fastapi import APIRouter, Request, Response
from fastapi.encoders import jsonable_encoder
from fastapi.responses import HTMLResponse, JSONResponse
from jinja2 import Template

from tsuide.dependencies import ResourcesDep
from tsuide.mail.mailer import Mail

MAX_LISTED_MAILS = 50
INBOX_TEMPLATE = Template(
    Path(__file__).with_name("inbox.html").read_text(encoding="utf-8"), autoescape=True
)

router = APIRouter()


class InMemoryMailer:
    def __init__(self) -> None:
        self.inbox: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.inbox.append(mail)


@router.get("/dev/mail")
async def list_mail(
    request: Request, resources: ResourcesDep, recipient: str | None = None
) -> Response:
    """Answer a browser with a page and any other client with JSON, newest first."""
    inbox = cast(InMemoryMailer, resources.mailer).inbox
    mails = [mail for mail in reversed(inbox) if not recipient or mail.recipient == recipient]
    mails = mails[:MAX_LISTED_MAILS]
    if "text/html" in request.headers.get("accept", ""):
        return HTMLResponse(INBOX_TEMPLATE.render(mails=mails))
    return JSONResponse(jsonable_encoder(mails))
