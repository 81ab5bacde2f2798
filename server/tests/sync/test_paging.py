import pytest

from tests.factories import (
    add_member,
    build_equipment,
    create_checklists,
    create_project,
    put_items,
)
from tests.support.database import record_statements


@pytest.fixture(autouse=True)
def large_projects(integration_client, member):
    """Two projects with 3,100 equipment items and as many checklists, which fill four pages."""
    create_checklists(integration_client, range(2, 1501))
    create_project(integration_client, "project-2")
    add_member(integration_client, member.email, project_id="project-2")
    create_checklists(integration_client, range(1501, 3101), "project-2")


def count_rows(pages):
    names = [
        "projects",
        "equipment",
        "templates",
        "referenceImages",
        "checklists",
        "answers",
        "photos",
    ]
    return {name: sum(len(page[name]) for page in pages) for name in names}


def test_page_holds_at_most_2000_rows(member):
    row_counts = [sum(count_rows([page]).values()) for page in member.pull_pages()]

    assert (len(row_counts), max(row_counts)) == (4, 2000)


def test_every_row_arrives_once(member):
    checklist_ids = [row["id"] for page in member.pull_pages() for row in page["checklists"]]

    assert len(checklist_ids) == len(set(checklist_ids)) == 3100


def test_remaining_row_counts_equal_the_rows_of_the_later_pages(member):
    pages = member.pull_pages()

    expected = [count_rows(pages[index + 1 :]) for index in range(len(pages))]
    assert [page["remainingRowCounts"] for page in pages] == expected


def test_rows_are_counted_for_the_first_page_only(member):
    cursor = member.pull_page()["cursor"]

    with record_statements() as statements:
        member.pull_pages(cursor)

    assert [statement for statement in statements if "count(" in statement] == []


def test_row_changed_after_its_page_arrives_again(integration_client, member):
    cursor = member.pull_page()["cursor"]

    put_items(integration_client, "equipment", [build_equipment(1, location="Basement")])

    rows = [row for page in member.pull_pages(cursor) for row in page["equipment"]]
    assert [row["location"] for row in rows if row["id"] == "equipment-1"] == ["Basement"]


def test_remaining_row_counts_stay_non_negative_when_rows_are_added(integration_client, member):
    cursor = member.pull_page()["cursor"]

    put_items(integration_client, "equipment", list(map(build_equipment, range(4000, 8000))))

    pages = member.pull_pages(cursor)
    assert min(count for page in pages for count in page["remainingRowCounts"].values()) == 0
