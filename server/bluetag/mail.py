import smtplib
import ssl

from email_validator import validate_email
from flask import current_app, render_template
from flask_mail import Connection, Message

from bluetag.logs import describe_exception

SMTP_TIMEOUT_SECONDS = 20


class MailDeliveryError(Exception):
    """An SMTP failure, described without the recipient's address."""


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        address = (mail.server, mail.port or 0)
        host: smtplib.SMTP
        if mail.use_ssl:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


def sanitize_subject(subject: str) -> str:
    # Python decodes "=?...?=" when it folds a header, which can produce a line break.
    return " ".join(subject.replace("=?", "= ?").split())


def encode_address(email: str) -> str:
    # Flask-Mail uses IDNA 2003, which maps straße.de to the different domain strasse.de.
    address = validate_email(email, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}"


def send_mail(recipient: str, subject: str, template_name: str, **context: object) -> None:
    """Send the text and HTML versions of the template mail/<template_name>."""
    message = Message(
        subject=sanitize_subject(subject),
        recipients=[encode_address(recipient)],
        body=render_template(f"mail/{template_name}.txt", **context),
        html=render_template(f"mail/{template_name}.html", **context),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        raise MailDeliveryError(describe_exception(error)) from None
