import pytest

from bluetag.checklist_templates.schemas import MAX_QUESTION_COUNT
from bluetag.checklist_templates.service import find_latest_template
from tests.factories import build_image
from tests.spreadsheets.files import write_csv
from tests.support.media import list_media_files

HEADER = "Section,Question,Type,Required,Reference image"
ROW_WITH_IMAGE = r"Fan,Belt aligned?,Yes/No/NA,Yes,images\belt.png"
OPTIONS = ["--title", "Start-up", "--kind", "functional_test", "--equipment-type", "Air handler"]


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "template" / "images" / "belt.png"
    path.parent.mkdir(parents=True)
    path.write_bytes(build_image("PNG"))
    return path


@pytest.fixture
def import_rows(run_command, tmp_path, image_path):
    def run_import(*rows, options=()):
        path = write_csv(tmp_path / "template", HEADER, *rows)
        return run_command("import-template", "start-up", path, *OPTIONS, *options)

    return run_import


def find_template(app):
    with app.app_context():
        return find_latest_template("start-up")


def test_import_stores_options(app, import_rows):
    import_rows("Fan,Airflow,Text,No,")

    template = find_template(app)
    expected = ("Start-up", "functional_test", "Air handler")
    assert (template.title, template.kind, template.equipment_type) == expected


def test_import_prints_counts(import_rows):
    result = import_rows(ROW_WITH_IMAGE, ROW_WITH_IMAGE, "Coil,Airflow,Text,No,")

    assert "Sections: 2, questions: 3, reference images: 1." in result.stdout


def test_member_can_download_imported_image(import_rows, run_command, get_results, member):
    import_rows(ROW_WITH_IMAGE)
    run_command("assign-checklists", "project-1", "start-up")

    [image] = get_results()["referenceImages"]
    assert member.client.get(f"/reference-images/{image['id']}").data == build_image("PNG")


def test_repeated_import_keeps_version(import_rows):
    import_rows(ROW_WITH_IMAGE)

    assert "unchanged: version 1" in import_rows(ROW_WITH_IMAGE).stdout


def test_edited_row_makes_new_version(import_rows):
    import_rows("Fan,Airflow,Text,No,")

    assert "updated: version 2" in import_rows("Fan,Airflow,Text,Yes,").stdout


def test_replaced_image_makes_new_version(import_rows, image_path):
    import_rows(ROW_WITH_IMAGE)
    image_path.write_bytes(build_image("PNG", color="red"))

    assert "updated: version 2" in import_rows(ROW_WITH_IMAGE).stdout


@pytest.mark.parametrize(
    ("relative_path", "expected"),
    [
        ("missing.png", "No such file"),
        ("input.csv", "is not a JPEG or PNG image"),
        ("../private.png", "is outside the directory of the file"),
    ],
)
def test_unusable_image_is_reported_at_its_cell(import_rows, relative_path, expected):
    result = import_rows(f"Fan,Level?,Yes/No,Yes,{relative_path}")

    assert result.stderr.startswith("Error: row 2, column E (Reference image)")
    assert expected in result.stderr


def test_too_many_questions_are_rejected(import_rows):
    result = import_rows(*["Fan,Level?"] * MAX_QUESTION_COUNT, "Coil,Clean?")

    assert result.exit_code == 1
    assert "template has 2001 questions; the maximum is 2000" in result.stderr


def test_failed_import_saves_nothing(app, import_rows):
    result = import_rows(ROW_WITH_IMAGE, "Fan,Level?,Photo,Yes,")

    assert (result.exit_code, find_template(app), list_media_files(app)) == (1, None, [])


def test_dry_run_saves_nothing(app, import_rows):
    result = import_rows(ROW_WITH_IMAGE, options=["--dry-run"])

    assert (result.exit_code, find_template(app), list_media_files(app)) == (0, None, [])
