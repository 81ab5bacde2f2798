from datetime import timedelta

from sqlalchemy import update

from bluetag.projects.models import PendingInvitation
from bluetag.projects.tasks import send_pending_invitations
from tests.factories import add_member, create_project, remove_member
from tests.support.database import execute_statement
from tests.support.smtp import get_mail_body

EMAIL = "kim+site@example.com"


def test_new_member_is_mailed_a_link_in_text_and_html(integration_client, project, mailbox):
    add_member(integration_client, EMAIL)

    [message] = mailbox
    expected_url = "https://bluetag.example.com/invite?email=kim%2Bsite%40example.com"
    assert message["To"] == EMAIL
    assert expected_url in get_mail_body(message, "plain")
    assert expected_url in get_mail_body(message, "html")


def test_existing_member_is_not_invited_again(integration_client, member, mailbox):
    account = add_member(integration_client, member.email.upper())

    assert (account["id"], mailbox) == (member.id, [])


def test_line_break_in_a_project_name_adds_no_mail_header(integration_client, mailbox):
    create_project(integration_client, name="Clínica\r\nBcc: other@example.com")

    add_member(integration_client, EMAIL)

    assert mailbox[0]["Bcc"] is None
    assert "Clínica Bcc: other@example.com" in mailbox[0]["Subject"]


def test_encoded_line_break_in_a_project_name_adds_no_mail_header(integration_client, mailbox):
    name = "Riverside Clinic =?utf-8?q?East=0D=0ABcc:_other@example.com?="
    create_project(integration_client, name=name)

    add_member(integration_client, EMAIL)

    assert mailbox[0]["Bcc"] is None


def test_international_domain_is_not_mapped_to_another_domain(integration_client, project, mailbox):
    add_member(integration_client, "kim@straße.example.com")

    assert mailbox[0]["To"] == "kim@xn--strae-oqa.example.com"


def test_invitation_is_sent_once_after_an_smtp_outage(integration_client, project, smtp_server):
    smtp_server.is_rejecting = True
    add_member(integration_client, EMAIL)
    smtp_server.is_rejecting = False

    send_pending_invitations()
    send_pending_invitations()

    assert [message["To"] for message in smtp_server.messages] == [EMAIL]


def test_pending_invitation_of_a_removed_member_is_not_sent(
    integration_client, project, smtp_server
):
    smtp_server.is_rejecting = True
    add_member(integration_client, EMAIL)
    remove_member(integration_client, EMAIL)
    smtp_server.is_rejecting = False

    send_pending_invitations()

    assert smtp_server.messages == []


def test_invitation_is_logged_as_expired_after_three_days(
    app, integration_client, project, smtp_server, caplog
):
    smtp_server.is_rejecting = True
    account = add_member(integration_client, EMAIL)
    created_at = PendingInvitation.created_at - timedelta(days=3)
    execute_statement(app, update(PendingInvitation).values(created_at=created_at))

    send_pending_invitations()

    assert f"Invitation for user {account['id']} expired unsent" in caplog.text


def test_invite_page_links_to_the_app_with_the_email(client):
    response = client.get("/invite", query_string={"email": EMAIL})

    assert 'href="bluetag://sign-in?email=kim%2Bsite%40example.com"' in response.text


def test_invite_page_omits_text_that_is_not_an_email(client):
    response = client.get("/invite", query_string={"email": "<b>Call 555-0100</b>"})

    assert response.status_code == 200
    assert "555-0100" not in response.text


def test_invite_page_without_an_email_says_which_address_to_use(client):
    assert "sign in with the address that was invited" in client.get("/invite").text
