"""An SMTP server that prints each message and serves it at `GET /dev/mail`."""

import email
import email.policy
from ipaddress import ip_address

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter
from pydantic import BaseModel

from standpoint.core.dependencies import ClientAddress
from standpoint.core.errors import ForbiddenError


class ReceivedMail(BaseModel):
    recipient: str
    subject: str
    text: str


class MailSink:
    def __init__(self) -> None:
        self.received_mail: list[ReceivedMail] = []

    def start_server(self, port: int) -> Controller:
        controller = Controller(self, hostname="127.0.0.1", port=port, enable_SMTPUTF8=True)
        controller.start()
        return controller

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook name.
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        for recipient in envelope.rcpt_tos:
            mail = ReceivedMail(
                recipient=recipient, subject=message["Subject"], text=message.get_content()
            )
            self.received_mail.append(mail)
            print(f"Mail to {recipient}: {mail.subject}\n{mail.text}", flush=True)
        return "250 OK"

    def create_router(self) -> APIRouter:
        router = APIRouter(include_in_schema=False)

        @router.get("/dev/mail")
        async def list_mail(to: str, address: ClientAddress) -> dict[str, list[ReceivedMail]]:
            if not ip_address(address).is_loopback:
                raise ForbiddenError("loopback_only", f"client must be loopback, got {address}")
            return {"items": [mail for mail in self.received_mail[::-1] if mail.recipient == to]}

        return router
