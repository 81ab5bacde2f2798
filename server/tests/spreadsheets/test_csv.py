import pytest

from bluetag.spreadsheets.errors import SpreadsheetError
from tests.spreadsheets.files import read_equipment, write_csv

HEADER = "Tag,Name,Type,Location"
ROW = "P-1,Hot water pump,Pump,Étage 2"
EXPECTED_ITEMS = [("P-1", "Hot water pump", "Pump", "Étage 2")]

LINES_BY_VARIANT = {
    "semicolons": [HEADER.replace(",", ";"), ROW.replace(",", ";")],
    "tabs": [HEADER.replace(",", "\t"), ROW.replace(",", "\t")],
    "separator line": ["sep=,", HEADER, ROW],
    "carriage returns": [f"{HEADER}\r{ROW}\r"],
    "header case": [HEADER.upper(), ROW],
    "other titles": ["Tag #,Description,equipment_type,Room", ROW],
    "stray spaces": [HEADER.replace(",", " , "), 'P-1 , "Hot  water\u00a0pump", Pump, Étage 2 '],
    "decomposed accents": [HEADER, ROW.replace("É", "E\u0301")],
    "empty rows": ["", HEADER, "   ", ROW, ",,,", ""],
    "title rows": ["Equipment schedule; level 2", "Location,Riverside", "", HEADER, ROW],
    "repeated header": [HEADER, ROW, HEADER],
    "column order": ["Location,Type,Name,Tag", "Étage 2,Pump,Hot water pump,P-1"],
    "unknown column": [f"{HEADER},Vendor", f"{ROW},#N/A"],
}


@pytest.mark.parametrize("variant", LINES_BY_VARIANT)
def test_variant_reads_like_clean_file(tmp_path, variant):
    assert read_equipment(write_csv(tmp_path, *LINES_BY_VARIANT[variant])) == EXPECTED_ITEMS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_excel_encodings_are_decoded(tmp_path, encoding):
    assert read_equipment(write_csv(tmp_path, HEADER, ROW, encoding=encoding)) == EXPECTED_ITEMS


def test_utf8_symbol_is_not_mistaken_for_windows_1252(tmp_path):
    path = write_csv(tmp_path, "Tag,Name,Type", "S-1,Δp,Sensor")

    assert read_equipment(path) == [("S-1", "Δp", "Sensor", "")]


def test_inch_mark_is_kept(tmp_path):
    path = write_csv(tmp_path, HEADER, 'V-1,6" valve,Valve,Roof')

    assert read_equipment(path) == [("V-1", '6" valve', "Valve", "Roof")]


def test_unclosed_quote_is_rejected_at_its_row(tmp_path):
    path = write_csv(tmp_path, HEADER, 'P-2,Pump,Pump,"Roof', ROW)

    with pytest.raises(SpreadsheetError, match="row 2 is not valid CSV"):
        read_equipment(path)


def test_unquoted_delimiter_is_rejected_instead_of_shifting_columns(tmp_path):
    path = write_csv(tmp_path, HEADER, "P-1,Pump, hot water,Pump,Roof")

    with pytest.raises(SpreadsheetError, match="row 2 has 5 columns, but the header has 4"):
        read_equipment(path)


@pytest.mark.parametrize(
    ("location", "expected"),
    [("1.00E+15", "scientific notation"), ("2,00E+01", "scientific notation"), ("12-Mar", "date")],
)
def test_value_that_excel_converted_is_rejected(tmp_path, location, expected):
    path = write_csv(tmp_path, "Tag;Type;Location", f"VAV-1;VAV;{location}")

    with pytest.raises(SpreadsheetError, match=rf"row 2, column C \(Location\): .*{expected}"):
        read_equipment(path)


@pytest.mark.parametrize("tag", ["1E15", "3-12", "DEC-01"])
def test_unconverted_tag_is_kept(tmp_path, tag):
    assert read_equipment(write_csv(tmp_path, "Tag,Type", f"{tag},Fan")) == [(tag, "", "Fan", "")]


def test_large_file_with_a_cell_that_ends_in_a_line_break_is_read(tmp_path):
    rows = [f"P-{index},{'Hot water pump ' * 10},Pump,Roof" for index in range(1000)]
    path = write_csv(tmp_path, HEADER, 'B-1,"Boiler\n",Boiler,Roof', *rows)

    assert len(read_equipment(path)) == 1001
