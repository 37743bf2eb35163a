"""Importing this package registers every table in `SQLModel.metadata`."""

from importlib import import_module
from pkgutil import iter_modules

from sqlmodel import SQLModel

metadata = SQLModel.metadata

for module in iter_modules(__path__):
    import_module(f"{__name__}.{module.name}")
