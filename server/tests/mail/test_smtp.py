import os
import socket
from uuid import uuid4

import httpx
import pytest

from tsuide.mail.mailer import MailDeliveryError
from tsuide.mail.rendering import render_mail
from tsuide.mail.smtp import SmtpMailer
from tsuide.settings import MailSettings

requires_mailpit = pytest.mark.skipif(
    not (os.environ.get("TEST_SMTP_PORT") and os.environ.get("TEST_MAILPIT_URL")),
    reason="TEST_SMTP_PORT and TEST_MAILPIT_URL do not name a running Mailpit",
)


def create_mailer(smtp_port):
    return SmtpMailer(
        MailSettings(
            mail_from="Tsuide <no-reply@example.com>",
            smtp_host="127.0.0.1",
            smtp_port=smtp_port,
            smtp_security="none",
        )
    )


def create_mail():
    recipient = f"{uuid4().hex}@example.com"
    return render_mail("password_reset", "ja", recipient, code="012345", lifetime_minutes=15)


async def fetch_delivered_message(recipient):
    async with httpx.AsyncClient(base_url=os.environ["TEST_MAILPIT_URL"]) as mailpit:
        search = await mailpit.get("/api/v1/search", params={"query": f"to:{recipient}"})
        [summary] = search.json()["messages"]
        return (await mailpit.get(f"/api/v1/message/{summary['ID']}")).json()


@requires_mailpit
async def test_japanese_subject_text_and_html_arrive_intact():
    mail = create_mail()

    await create_mailer(os.environ["TEST_SMTP_PORT"]).send_mail(mail)

    message = await fetch_delivered_message(mail.recipient)
    assert message["Subject"] == "【Tsuide】パスワード再設定の確認コード"
    assert message["Text"].splitlines() == mail.text_body.splitlines()
    assert message["HTML"].splitlines() == mail.html_body.splitlines()


async def test_refused_connection_raises_delivery_error():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        mailer = create_mailer(non_listening_socket.getsockname()[1])

        with pytest.raises(MailDeliveryError):
            await mailer.send_mail(create_mail())
