"""The mail that carries a one-time code, in each app language. Translations are model-written."""

from dataclasses import dataclass

from standpoint.auth.models import CodePurpose
from standpoint.core.languages import select_texts


@dataclass(frozen=True)
class CodeMailTexts:
    subject: str
    instructions: dict[CodePurpose, str]
    footer: str


TEXTS_BY_LANGUAGE = {
    "en": CodeMailTexts(
        subject="{code} is your Standpoint code",
        instructions={
            CodePurpose.SIGN_IN: "Enter this code to sign in to Standpoint:",
            CodePurpose.CURRENT_EMAIL: "Enter this code to move your account to another address:",
            CodePurpose.NEW_EMAIL: "Enter this code to confirm your new address:",
            CodePurpose.PASSWORD: "Enter this code to set your new password:",
            CodePurpose.ACCOUNT_DELETION: "Enter this code to delete your account for good:",
        },
        footer=(
            "It works once, for {minutes} minutes. Never share it. "
            "If you did not ask for it, you can ignore this email."
        ),
    ),
    "es": CodeMailTexts(
        subject="{code} es tu código de Standpoint",
        instructions={
            CodePurpose.SIGN_IN: "Introduce este código para iniciar sesión en Standpoint:",
            CodePurpose.CURRENT_EMAIL: "Introduce este código para pasar tu cuenta a otro correo:",
            CodePurpose.NEW_EMAIL: "Introduce este código para confirmar tu nuevo correo:",
            CodePurpose.PASSWORD: "Introduce este código para guardar tu nueva contraseña:",
            CodePurpose.ACCOUNT_DELETION: "Introduce este código para eliminar tu cuenta:",
        },
        footer=(
            "Sirve una sola vez y caduca en {minutes} minutos. No lo compartas. "
            "Si no lo has pedido, puedes ignorar este correo."
        ),
    ),
    "ja": CodeMailTexts(
        subject="Standpoint の確認コード：{code}",
        instructions={
            CodePurpose.SIGN_IN: "Standpoint にログインするには、次のコードを入力してください。",
            CodePurpose.CURRENT_EMAIL: "アドレスを変更するには、次のコードを入力してください。",
            CodePurpose.NEW_EMAIL: "新しいアドレスを確認するには、次のコードを入力してください。",
            CodePurpose.PASSWORD: "パスワードを設定するには、次のコードを入力してください。",
            CodePurpose.ACCOUNT_DELETION: "退会するには、次のコードを入力してください。",
        },
        footer=(
            "コードは{minutes}分間、1回だけ使えます。他の人には教えないでください。"
            "お心当たりがない場合は、このメールを無視してください。"
        ),
    ),
    "zh": CodeMailTexts(
        subject="你的 Standpoint 验证码：{code}",
        instructions={
            CodePurpose.SIGN_IN: "请输入以下验证码以登录 Standpoint：",
            CodePurpose.CURRENT_EMAIL: "请输入以下验证码以更换账号邮箱：",
            CodePurpose.NEW_EMAIL: "请输入以下验证码以确认新邮箱：",
            CodePurpose.PASSWORD: "请输入以下验证码以设置新密码：",
            CodePurpose.ACCOUNT_DELETION: "请输入以下验证码以永久删除账号：",
        },
        footer=(
            "验证码在 {minutes} 分钟内有效，只能使用一次，请勿告诉他人。"
            "如非本人操作，请忽略此邮件。"
        ),
    ),
}


def format_code_mail(
    code: str, purpose: CodePurpose, lifetime_minutes: int, language: str
) -> tuple[str, str]:
    """Return the subject and the body."""
    texts = select_texts(TEXTS_BY_LANGUAGE, language)
    footer = texts.footer.format(minutes=lifetime_minutes)
    return texts.subject.format(code=code), f"{texts.instructions[purpose]}\n\n{code}\n\n{footer}\n"
