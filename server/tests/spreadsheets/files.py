"""Writes input files for the importers, and parses them without a database."""

from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

from bluetag.spreadsheets.equipment import EQUIPMENT_LAYOUTS, parse_equipment
from bluetag.spreadsheets.reader import read_table

EQUIPMENT_HEADER = ["Tag", "Name", "Type", "Location"]


def write_csv(directory, *lines, encoding="utf-8"):
    path = directory / "input.csv"
    path.write_bytes("\r\n".join(lines).encode(encoding))
    return path


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return workbook


def build_equipment_workbook(*rows):
    return build_workbook(Equipment=[EQUIPMENT_HEADER, *rows])


def save_workbook(directory, workbook):
    path = directory / "input.xlsx"
    workbook.save(path)
    return path


def replace_sheet_xml(path, old, new):
    """Edit the first sheet into a form that other programs write and openpyxl does not."""
    with ZipFile(path) as archive:
        entries = {name: archive.read(name).decode() for name in archive.namelist()}
    sheet_name = "xl/worksheets/sheet1.xml"
    assert old in entries[sheet_name]
    entries[sheet_name] = entries[sheet_name].replace(old, new)
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)


def read_equipment(path, sheet_name=None):
    items = parse_equipment(read_table(path, EQUIPMENT_LAYOUTS, sheet_name))
    return [(item.tag, item.name, item.equipment_type, item.location) for item in items]
