"""The mail about unread messages, in each app language. Translations are model-written."""

from collections.abc import Sequence
from dataclasses import dataclass

from standpoint.core.languages import select_texts


@dataclass(frozen=True)
class UnreadMailTexts:
    subject: str
    introduction: str
    footer: str


TEXTS_BY_LANGUAGE = {
    "en": UnreadMailTexts(
        subject="You have unread messages on Standpoint",
        introduction="Messages are waiting for you from:",
        footer="Open Standpoint to reply. To stop these emails, turn off message notifications "
        "in Settings.",
    ),
    "es": UnreadMailTexts(
        subject="Tienes mensajes sin leer en Standpoint",
        introduction="Tienes mensajes pendientes de:",
        footer="Abre Standpoint para responder. Para no recibir estos correos, desactiva las "
        "notificaciones de mensajes en Ajustes.",
    ),
    "ja": UnreadMailTexts(
        subject="Standpoint に未読メッセージがあります",
        introduction="次の方からメッセージが届いています。",
        footer="Standpoint を開いて返信しましょう。"
        "このメールが不要な場合は、設定でメッセージの通知をオフにしてください。",
    ),
    "zh": UnreadMailTexts(
        subject="你在 Standpoint 有未读私信",
        introduction="以下用户给你发来了私信：",
        footer="打开 Standpoint 即可回复。如不想再收到此类邮件，请在设置中关闭私信通知。",
    ),
}


def format_unread_mail(sender_counts: Sequence[tuple[str, int]], language: str) -> tuple[str, str]:
    """Return the subject and the body, from each sender's name and unread count."""
    texts = select_texts(TEXTS_BY_LANGUAGE, language)
    lines = "\n".join(f"- {name} ({unread_count})" for name, unread_count in sender_counts)
    return texts.subject, f"{texts.introduction}\n\n{lines}\n\n{texts.footer}\n"
