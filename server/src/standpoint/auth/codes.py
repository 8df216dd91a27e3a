"""Sends and verifies one-time codes."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standpoint.auth.failures import begin_attempt, fail_attempt
from standpoint.auth.mail_texts import format_code_mail
from standpoint.auth.models import CodePurpose, OneTimeCode
from standpoint.auth.schemas import CODE_LENGTH
from standpoint.core.clock import get_current_time
from standpoint.core.errors import InvalidFieldError
from standpoint.core.mail import Mailer
from standpoint.core.rate_limits import RateLimiter

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5
CODE_REQUESTS_PER_ADDRESS = "10/hour"


@dataclass(frozen=True)
class CodeService:
    session: AsyncSession
    mailer: Mailer
    rate_limiter: RateLimiter
    secret: SecretStr

    async def send_code(self, email: str, purpose: CodePurpose, language: str) -> None:
        """Mail a new code. It replaces the previous one only if the mail is accepted."""
        await self.rate_limiter.consume(CODE_REQUESTS_PER_ADDRESS, "codes", email)
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
        subject, text = format_code_mail(code, purpose, CODE_LIFETIME_MINUTES, language)
        await self.mailer.send_mail(email, subject, text)
        values = {
            "digest": self._compute_digest(email, purpose, code),
            "failure_count": 0,
            "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
        await self.session.execute(
            insert(OneTimeCode)
            .values(email=email, purpose=purpose, **values)
            .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
        )

    async def verify_code(
        self, email: str, purpose: CodePurpose, code: str, field_name: str = "code"
    ) -> OneTimeCode:
        """Return the row of a correct `code`, which the caller deletes to consume it.

        A wrong code commits the session, so call this before any other write.
        """
        await begin_attempt(self.session, email)
        row = await self.session.get(OneTimeCode, (email, purpose), with_for_update=True)
        if (
            row is None
            or row.expires_at <= get_current_time()
            or row.failure_count >= MAX_FAILURES_PER_CODE
        ):
            raise InvalidFieldError(
                field_name, "expired_code", f"{field_name} is expired, used or was never sent"
            )
        if not hmac.compare_digest(row.digest, self._compute_digest(email, purpose, code)):
            row.failure_count += 1
            error = InvalidFieldError(field_name, "wrong_code", f"{field_name} does not match")
            await fail_attempt(self.session, email, error)
        return row

    async def consume_code(self, email: str, purpose: CodePurpose, code: str) -> None:
        await self.session.delete(await self.verify_code(email, purpose, code))

    def _compute_digest(self, email: str, purpose: CodePurpose, code: str) -> bytes:
        key = self.secret.get_secret_value().encode()
        return hmac.digest(key, f"code:{purpose}:{code}:{email}".encode(), "sha256")
