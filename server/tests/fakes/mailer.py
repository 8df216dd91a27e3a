from dataclasses import dataclass


@dataclass
class SentMail:
    recipient: str
    subject: str
    text: str


class FakeMailer:
    """Records mail in `sent_mail`, or raises `error` when a test has set one."""

    def __init__(self):
        self.sent_mail = []
        self.error = None

    async def send_mail(self, recipient, subject, text):
        if self.error:
            raise self.error
        self.sent_mail.append(SentMail(recipient, subject, text))
