def test_repeated_invite_mails_once(run_command, project, mailbox):
    run_command("invite-member", "project-1", "dana@example.com")

    run_command("invite-member", "project-1", "Dana@Example.com")

    assert len(mailbox) == 1


def test_repeated_invite_reports_existing_membership(run_command, member):
    result = run_command("invite-member", "project-1", "Dana@Example.com")

    assert result.stdout == "dana@example.com is already a member of project-1.\n"


def test_invite_stores_name(run_command, get_results, project):
    run_command("invite-member", "project-1", "dana@example.com", "--name", "Dana Ortiz")

    assert [user["displayName"] for user in get_results()["users"]] == ["Dana Ortiz"]


def test_invite_without_name_keeps_current_name(run_command, get_results, non_member):
    run_command("invite-member", "project-1", "lee@example.com")

    assert [user["displayName"] for user in get_results()["users"]] == ["Lee Park"]


def test_invite_to_unknown_project_fails(run_command):
    result = run_command("invite-member", "project-9", "dana@example.com")

    assert (result.exit_code, result.stderr) == (1, "Error: project project-9 does not exist\n")


def test_invalid_email_is_rejected(run_command, project):
    result = run_command("invite-member", "project-1", "dana")

    assert result.exit_code == 2
    assert "Invalid value for 'EMAIL': An email address must have an @-sign." in result.stderr


def test_remove_member_ends_membership(run_command, get_results, member):
    run_command("remove-member", "project-1", "dana@example.com")

    assert get_results()["projects"][0]["memberIds"] == []


def test_removing_non_member_fails(run_command, member):
    result = run_command("remove-member", "project-1", "dan@example.com")

    assert result.exit_code == 1
    assert "dan@example.com is not a member of project-1" in result.stderr
