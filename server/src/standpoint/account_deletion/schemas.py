from standpoint.auth.schemas import Code
from standpoint.core.schemas import RequestModel


class AccountDeletion(RequestModel):
    code: Code
