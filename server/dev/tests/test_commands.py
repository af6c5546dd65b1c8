import pytest
from django.core.management import CommandError, call_command

from chalkup.groups.models import Group
from chalkup.stats.models import StatLine
from dev.management.commands.prepare_database import describe_failure
from testing.factories import ProfileFactory


def test_seed_fills_both_divisions_of_race_to_3_and_race_to_5(db):
    call_command("seed")

    stat_lines = StatLine.objects.filter(group__name="Thursday Pool")
    assert set(stat_lines.values_list("format", "division")) >= {
        ("r3", "pro"),
        ("r3", "amateur"),
        ("r5", "pro"),
        ("r5", "amateur"),
    }


def test_seed_leaves_a_seeded_database_alone(db):
    ProfileFactory(email="dan@example.com")

    call_command("seed")

    assert not Group.objects.exists()


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("postgresql://localhost:5432/chalkup", "postgresql://localhost:5432/chalkup"),
        ("postgresql://sam@localhost:5432/chalkup", "postgresql://sam@localhost:5432/chalkup"),
        ("postgresql://sam:p@ss:1@localhost/chalkup", "postgresql://sam:***@localhost/chalkup"),
        ("postgresql:///chalkup?password=secret&a=1", "postgresql:///chalkup?password=***&a=1"),
    ],
)
def test_failure_is_one_line_with_the_variable_and_no_password(monkeypatch, url, expected_url):
    monkeypatch.setenv("DATABASE_URL", url)

    message = describe_failure("PostgreSQL", "DATABASE_URL", OSError("refused\nIs it running?"))

    assert message == f"Cannot use PostgreSQL at DATABASE_URL={expected_url} (refused)"


def test_delete_e2e_data_refuses_any_other_database(db):
    with pytest.raises(CommandError, match="must end with '_e2e'"):
        call_command("delete_e2e_data")
