from collections.abc import Sequence
from uuid import uuid4

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, select, update

from bluetag.auth.codes import consume_code
from bluetag.auth.models import AuthSession
from bluetag.auth.schemas import AccountRecord, SignInResponse, TokenPair
from bluetag.database import db, get_current_time

SESSION_ID_CLAIM = "sid"


def create_token_pair(user_id: str, session_id: str) -> TokenPair:
    claims = {SESSION_ID_CLAIM: session_id}
    return TokenPair(
        access_token=create_access_token(user_id, additional_claims=claims),
        refresh_token=create_refresh_token(user_id, additional_claims=claims),
    )


def start_session(email: str, code: str) -> SignInResponse | None:
    """Return None for a wrong code. The caller commits either way, to count the failure."""
    user = consume_code(email, code)
    if user is None:
        return None
    session_id = str(uuid4())
    db.session.add(AuthSession(id=session_id, user_id=user.id, refreshed_at=get_current_time()))
    tokens = create_token_pair(user.id, session_id)
    return SignInResponse(**dict(tokens), user=AccountRecord.model_validate(user))


def refresh_session(user_id: str, session_id: str) -> TokenPair:
    """Issue new tokens. The old refresh token stays valid, because the response can be lost."""
    db.session.execute(
        update(AuthSession).filter_by(id=session_id).values(refreshed_at=get_current_time())
    )
    return create_token_pair(user_id, session_id)


def revoke_session(session_id: str) -> None:
    db.session.execute(delete(AuthSession).filter_by(id=session_id))


def get_session_ids(user_id: str) -> Sequence[str]:
    return db.session.scalars(select(AuthSession.id).filter_by(user_id=user_id)).all()


def is_session_active(session_id: str | None) -> bool:
    # A separate connection, so that no transaction stays open while a slow body arrives.
    with db.engine.connect() as connection:
        return connection.scalar(select(AuthSession.id).filter_by(id=session_id)) is not None
