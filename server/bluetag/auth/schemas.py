from typing import Annotated

from pydantic import StringConstraints

from bluetag.schemas import ApiModel, Email


class CodeRequest(ApiModel):
    email: Email


class VerifyRequest(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=64)]


class UserRecord(ApiModel):
    id: str
    display_name: str


class AccountRecord(UserRecord):
    email: str


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    user: AccountRecord
