from fastapi import APIRouter

from standpoint.account_deletion import service
from standpoint.account_deletion.schemas import AccountDeletion
from standpoint.auth.dependencies import SIGN_IN_LIMIT, Codes, CurrentUser
from standpoint.auth.models import CodePurpose
from standpoint.core.dependencies import Session
from standpoint.media.router import AppMediaStore

router = APIRouter(tags=["account_deletion"])


@router.post("/me/deletion/code", status_code=204, dependencies=[SIGN_IN_LIMIT])
async def send_account_deletion_code(user: CurrentUser, codes: Codes) -> None:
    await codes.send_code(user.email, CodePurpose.ACCOUNT_DELETION, user.language)


@router.delete("/me", status_code=204)
async def delete_account(
    body: AccountDeletion, user: CurrentUser, codes: Codes, session: Session, store: AppMediaStore
) -> None:
    await codes.consume_code(user.email, CodePurpose.ACCOUNT_DELETION, body.code)
    await service.delete_account(session, store, user)
