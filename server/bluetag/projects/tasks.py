import logging
from datetime import timedelta
from urllib.parse import urlencode

from celery import shared_task
from flask import current_app
from sqlalchemy import delete, select

from bluetag.auth.models import User
from bluetag.database import db, get_current_time
from bluetag.mail import MailDeliveryError, send_mail
from bluetag.projects.access import is_member
from bluetag.projects.models import PendingInvitation, Project

logger = logging.getLogger(__name__)

INVITATION_RETRY_PERIOD = timedelta(days=3)


def send_invitation_mail(project: Project, user: User) -> None:
    send_mail(
        user.email,
        f"You're invited to {project.name} on Bluetag",
        "invitation",
        display_name=user.display_name,
        project_name=project.name,
        project_site=project.site,
        email=user.email,
        invite_url=f"{current_app.config['PUBLIC_URL']}/invite?{urlencode({'email': user.email})}",
    )


@shared_task
def send_invitation(invitation_id: int) -> None:
    """Mail a pending invitation and delete its row. After a failure the row stays."""
    invitation = db.session.get(
        PendingInvitation, invitation_id, with_for_update={"skip_locked": True}
    )
    if invitation is None:
        return
    try:
        if is_member(invitation.project_id, invitation.user_id):
            send_invitation_mail(
                db.session.get_one(Project, invitation.project_id),
                db.session.get_one(User, invitation.user_id),
            )
    except MailDeliveryError as error:
        logger.warning("Invitation for user %s was not sent: %s", invitation.user_id, error)
    else:
        db.session.delete(invitation)
    db.session.commit()


@shared_task(expires=300)
def send_pending_invitations() -> None:
    """Retry the invitations that an outage of Redis or the SMTP server left unsent."""
    for invitation_id in db.session.scalars(select(PendingInvitation.id)).all():
        send_invitation.run(invitation_id)
    cutoff_time = get_current_time() - INVITATION_RETRY_PERIOD
    for user_id in db.session.scalars(
        delete(PendingInvitation)
        .where(PendingInvitation.created_at < cutoff_time)
        .returning(PendingInvitation.user_id)
    ):
        logger.error("Invitation for user %s expired unsent", user_id)
    db.session.commit()
