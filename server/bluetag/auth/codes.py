"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import select

from bluetag.auth.models import SignInCode, User
from bluetag.database import db, get_current_time

CODE_DIGIT_COUNT = 8
CODE_VALIDITY_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5


def compute_keyed_hash(text: str) -> str:
    key: str = current_app.config["JWT_SECRET_KEY"]
    return hmac.new(key.encode(), f"sign-in:{text}".encode(), "sha256").hexdigest()


def create_code(user: User) -> str:
    """Store the hash of a new code. Earlier codes stay valid, because mail can arrive late."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    db.session.add(
        SignInCode(
            user_id=user.id,
            code_hash=compute_keyed_hash(f"{user.email}:{code}"),
            expires_at=get_current_time() + timedelta(minutes=CODE_VALIDITY_MINUTES),
        )
    )
    return code


def consume_code(email: str, code: str) -> User | None:
    """Delete a matching code and return its user, or count a failure on each valid code."""
    valid_codes = db.session.scalars(
        select(SignInCode)
        .join(User)
        .where(
            User.email == email,
            SignInCode.expires_at > get_current_time(),
            SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT,
        )
        .order_by(SignInCode.id)
        .with_for_update(of=SignInCode)
    ).all()
    code_hash = compute_keyed_hash(f"{email}:{code}")
    for valid_code in valid_codes:
        if hmac.compare_digest(valid_code.code_hash, code_hash):
            db.session.delete(valid_code)
            return db.session.get_one(User, valid_code.user_id)
    for valid_code in valid_codes:
        valid_code.failed_attempt_count += 1
    return None
