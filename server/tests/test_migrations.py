from io import StringIO

from alembic import command

from dev.databases import build_alembic_config


def test_migrations_build_the_schema_of_the_models(settings):
    config = build_alembic_config(settings.database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()
