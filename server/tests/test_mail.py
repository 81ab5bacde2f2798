import ssl

import pytest
import trustme

from bluetag.mail import MailDeliveryError, send_mail
from tests.support.smtp import run_smtp_server


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture(
    params=[("use_tls", "tls_context"), ("use_ssl", "ssl_context")], ids=["STARTTLS", "SSL"]
)
def tls_server(request, app, certificate_authority, monkeypatch):
    mail_option, server_option = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    with run_smtp_server(**{server_option: context}) as server, app.app_context():
        monkeypatch.setattr(app.extensions["mail"], "port", server.port)
        monkeypatch.setattr(app.extensions["mail"], mail_option, True)
        yield server


def send_code_mail():
    send_mail("dana@example.com", "Code", "sign_in_code", code="12345678", validity_minutes=10)


def test_mail_is_sent_to_a_server_with_a_trusted_certificate(
    tls_server, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)

        send_code_mail()

    assert len(tls_server.messages) == 1


def test_mail_is_not_sent_to_a_server_with_an_untrusted_certificate(tls_server):
    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_code_mail()
