"""Finds a package's route, task, socket and command modules by name."""

import pkgutil
from importlib import import_module
from types import ModuleType


def import_modules(package_name: str, name_suffix: str) -> list[ModuleType]:
    """Import every module below `package_name` whose name ends in `name_suffix`, in name order."""
    module_infos = pkgutil.walk_packages(import_module(package_name).__path__, f"{package_name}.")
    return [import_module(info.name) for info in module_infos if info.name.endswith(name_suffix)]
