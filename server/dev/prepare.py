"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

from dev.databases import create_database_if_missing
from dev.demo.seed import prepare_demo_agency
from dev.settings import DevSettings
from fanlight.schema import migrate_database

if __name__ == "__main__":
    settings = DevSettings()
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    prepare_demo_agency(settings)
