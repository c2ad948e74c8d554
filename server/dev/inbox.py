from tsuide.mail.mailer import Mail


class InMemoryMailer:
    def __init__(self) -> None:
        self.inbox: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.inbox.append(mail)
