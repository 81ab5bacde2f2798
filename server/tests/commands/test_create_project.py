def test_create_project_stores_name_and_site(run_command, get_results):
    run_command("create-project", "project-1", "--name", "Clinic", "--site", "Mill Road")

    [project] = get_results()["projects"]
    assert (project["name"], project["site"]) == ("Clinic", "Mill Road")


def test_rename_without_site_keeps_site(run_command, get_results, project):
    run_command("create-project", "project-1", "--name", "East Wing")

    [renamed] = get_results()["projects"]
    assert (renamed["name"], renamed["site"]) == ("East Wing", project["site"])


def test_invalid_project_id_is_rejected(run_command):
    result = run_command("create-project", "east wing", "--name", "Clinic")

    assert result.exit_code == 2
    assert "'PROJECT_ID': must be 1 to 64 letters, digits, - or _" in result.stderr
