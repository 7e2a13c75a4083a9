import sys

from alembic import command

from dev.databases import create_alembic_config


def test_migrations_match_the_models(settings, capsys):
    config = create_alembic_config(settings.database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
