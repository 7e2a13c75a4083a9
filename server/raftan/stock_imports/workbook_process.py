"""A program that writes the visible sheets of the workbook at argv[1] to stdout as JSON.

calamine allocates the whole rectangle between a sheet's outermost cells, and aborts its process
when that fails. It therefore runs apart from the API, where the kernel refuses the allocation.
The module imports nothing from `raftan`, so that it starts in milliseconds.
"""

import json
import resource
import sys

from python_calamine import CalamineError, CalamineWorkbook, SheetTypeEnum, SheetVisibleEnum

MAX_MEMORY_BYTES = 160 * 1024 * 1024
MAX_CELL_COUNT = 1_500_000
MAX_OUTPUT_BYTES = 24 * 1024 * 1024
EXIT_TOO_LARGE = 4


def read_sheets(path: str) -> dict[str, list[list[object]]]:
    workbook = CalamineWorkbook.from_path(path)
    rows_by_sheet_name: dict[str, list[list[object]]] = {}
    cell_count = 0
    for metadata in workbook.sheets_metadata:
        if metadata.visible != SheetVisibleEnum.Visible or metadata.typ != SheetTypeEnum.WorkSheet:
            continue
        sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        if sheet.end is not None:
            cell_count += (sheet.end[0] + 1) * (sheet.end[1] + 1)
            if cell_count > MAX_CELL_COUNT:
                sys.exit(EXIT_TOO_LARGE)
            rows = sheet.to_python(skip_empty_area=False, preserve_errors=True)
            rows_by_sheet_name[metadata.name] = rows  # type: ignore[assignment]
    return rows_by_sheet_name


def format_cell(value: object) -> str:
    """Return a date or time in ISO format, and a formula error as it is shown, such as #N/A."""
    return str(getattr(value, "value", value))


def convert_workbook() -> None:
    if sys.platform == "linux":  # macOS rejects a limit below its large initial address space.
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    try:
        sheets = read_sheets(sys.argv[1])
        output = json.dumps(sheets, default=format_cell)
    except CalamineError as error:
        # calamine has no exception class for its own limit of 100 million cells.
        sys.exit(EXIT_TOO_LARGE if "limit exceeded" in str(error).lower() else str(error))
    except MemoryError:
        sys.exit(EXIT_TOO_LARGE)
    if len(output) > MAX_OUTPUT_BYTES:
        sys.exit(EXIT_TOO_LARGE)
    sys.stdout.write(output)


if __name__ == "__main__":
    convert_workbook()
