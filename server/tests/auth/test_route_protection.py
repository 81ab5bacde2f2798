import pytest

from tests.support.clients import create_client, get_outcome

PUBLIC_RULES = {"/health", "/invite", "/auth/code", "/auth/verify"}


def find_unprotected_routes(client, prefix="/"):
    """Call every route under prefix, and return those that do not report a token fault."""
    rules = [
        rule for rule in client.application.url_map.iter_rules() if rule.rule.startswith(prefix)
    ]
    assert rules
    unprotected_rules = set()
    for rule in rules:
        _, path = rule.build(dict.fromkeys(rule.arguments, "any-id"))
        for method in rule.methods - {"HEAD"}:
            response = client.open(path, method=method)
            if not response.is_json or get_outcome(response) != (401, "invalid_token"):
                unprotected_rules.add(rule.rule)
    return unprotected_rules


def test_every_route_but_the_public_ones_rejects_a_missing_token(client):
    assert find_unprotected_routes(client) == PUBLIC_RULES


@pytest.mark.parametrize("token", ["", "not-a-token", "a.b.c", "two words", "é"])
def test_every_route_but_the_public_ones_rejects_a_malformed_token(app, token):
    assert find_unprotected_routes(create_client(app, token)) == PUBLIC_RULES


def test_access_token_authorizes_no_integration_route(member):
    assert find_unprotected_routes(member.client, "/integration") == set()


def test_integration_key_authorizes_no_device_route(integration_client):
    rules = find_unprotected_routes(integration_client)

    assert {rule for rule in rules if not rule.startswith("/integration")} == PUBLIC_RULES
