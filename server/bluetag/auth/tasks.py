from celery import shared_task
from sqlalchemy import delete, select

from bluetag.auth.codes import CODE_VALIDITY_MINUTES, create_code
from bluetag.auth.models import AuthSession, SignInCode, User
from bluetag.config import REFRESH_TOKEN_LIFETIME
from bluetag.database import db, get_current_time
from bluetag.mail import MailDeliveryError, send_mail


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=5, max_retries=4)
def send_sign_in_code(email: str) -> None:
    """Mail a new code if email has an account.

    The lookup runs here so that the route's response time does not reveal accounts, and the
    code is created here so that it never passes through Redis.
    """
    user = db.session.scalar(select(User).filter_by(email=email))
    if user is None:
        return
    code = create_code(user)
    db.session.commit()
    send_mail(
        email,
        f"{code} is your Bluetag sign-in code",
        "sign_in_code",
        code=code,
        validity_minutes=CODE_VALIDITY_MINUTES,
    )


@shared_task
def remove_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
    db.session.execute(
        delete(AuthSession).where(AuthSession.refreshed_at < now - REFRESH_TOKEN_LIFETIME)
    )
    db.session.commit()
