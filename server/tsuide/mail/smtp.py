import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid

from tsuide.mail.mailer import Mail, MailDeliveryError
from tsuide.settings import MailSettings

SMTP_TIMEOUT_SECONDS = 10
THREAD_COUNT = 8


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self.settings = settings
        # In asyncio's default executor, an unresponsive server would block password hashing too.
        self.executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="smtp")

    async def send_mail(self, mail: Mail) -> None:
        loop = asyncio.get_running_loop()
        try:
            await loop.run_in_executor(
                self.executor, self._deliver_message, self._build_message(mail)
            )
        except OSError as error:
            raise MailDeliveryError(type(error).__name__) from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage(SMTP.clone(cte_type="7bit"))
        message["From"] = self.settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.text_body)
        message.add_alternative(mail.html_body, subtype="html")
        return message

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _deliver_message(self, message: EmailMessage) -> None:
        username, password = self.settings.smtp_username, self.settings.smtp_password
        with self._open_connection() as connection:
            if self.settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if username and password:
                connection.login(username, password.get_secret_value())
            connection.send_message(message)
