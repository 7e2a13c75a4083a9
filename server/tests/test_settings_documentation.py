import re

from dev.settings import SERVER_DIRECTORY
from raftan.production import ProductionSettings

DOCS_DIRECTORY = SERVER_DIRECTORY.parent / "docs"
SETTINGS_SECTION = (DOCS_DIRECTORY / "deployment.md").read_text().split("\n## Settings")[1]
ROWS = re.findall(r"^\| (.+?) +\| (.+?) +\|", SETTINGS_SECTION.split("\n## ")[0], re.MULTILINE)

DEFAULTS_BY_NAME = {name.strip("`"): default for name, default in ROWS if name.startswith("`")}
PAGES_BY_NAME = {
    name: page
    for link, names in ROWS
    for page in re.findall(r"\((.+\.md)\)", link)
    for name in re.findall(r"`(\w+)`", names)
}


def test_deployment_page_lists_each_setting_once():
    expected_names = [name.upper() for name in ProductionSettings.model_fields]

    assert sorted([*DEFAULTS_BY_NAME, *PAGES_BY_NAME]) == sorted(expected_names)


def test_documented_defaults_are_the_real_ones():
    fields = {name: ProductionSettings.model_fields[name.lower()] for name in DEFAULTS_BY_NAME}

    assert {name: default.lower() for name, default in DEFAULTS_BY_NAME.items()} == {
        name: "required" if field.is_required() else str(field.default).lower()
        for name, field in fields.items()
    }


def test_linked_pages_describe_their_settings():
    missing_names = [
        name
        for name, page in PAGES_BY_NAME.items()
        if f"`{name}`" not in (DOCS_DIRECTORY / page).read_text()
    ]

    assert missing_names == []
