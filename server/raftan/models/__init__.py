"""SQLAlchemy models. Importing the package registers every table with `Base.metadata`."""

import pkgutil
from importlib import import_module

for module_info in pkgutil.iter_modules(__path__):
    import_module(f"{__name__}.{module_info.name}")
