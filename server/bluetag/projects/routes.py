from urllib.parse import urlencode

from flask import Blueprint, render_template
from spectree import Response

from bluetag.api import api
from bluetag.projects.schemas import InviteQuery
from bluetag.schemas import normalize_email

blueprint = Blueprint("invitations", __name__)

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    "Referrer-Policy": "no-referrer",
}


@blueprint.get("/invite")
@api.validate(resp=Response("HTTP_200"))
def get_invite_page(query: InviteQuery) -> tuple[str, dict[str, str]]:
    """Serve a page that opens the app's sign-in, since mail clients drop custom URL schemes."""
    try:
        email = normalize_email(query.email)
    except ValueError:
        # A damaged link still opens the app, and its text is not displayed.
        email = ""
    app_url = f"bluetag://sign-in?{urlencode({'email': email})}"
    return render_template("invite.html", email=email, app_url=app_url), PAGE_HEADERS
