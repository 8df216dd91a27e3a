from standpoint.moderation.models import ReportReason
from standpoint.moderation.schemas import ReportCreate
from standpoint.moderation.service import AUTO_HIDE_REPORTER_COUNT, create_report
from tests.factories.reactions import get_target
from tests.factories.users import create_user


async def report_content(database, content, reporter=None, reason=ReportReason.SPAM):
    reporter = reporter or await create_user(database)
    target = get_target(content)
    body = ReportCreate(target_type=target.type, target_id=target.id, reason=reason)
    async with database.open_session() as session:
        return await create_report(session, reporter.id, body)


async def report_until_hidden(database, content):
    for _ in range(AUTO_HIDE_REPORTER_COUNT):
        await report_content(database, content)
