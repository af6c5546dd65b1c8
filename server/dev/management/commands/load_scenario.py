"""Bulk data for the benchmarks.

To add a scenario, create `dev/scenarios/<name>.py` with a function `create_scenario`. It takes
keyword arguments and returns a JSON-serializable value, which a benchmark receives from
`loadScenario(name, parameters)`. Scenarios share one database, so each creates its own profiles.
"""

import json
from importlib import import_module
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.core.serializers.json import DjangoJSONEncoder
from django.db import connection, transaction


class Command(BaseCommand):
    help = "Create a benchmark scenario's data, and print its description as JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name", help="A module in dev/scenarios.")
        parser.add_argument("parameters", type=json.loads, help="Keyword arguments, as JSON.")

    def handle(self, *args: Any, name: str, parameters: dict[str, Any], **options: Any) -> None:
        with transaction.atomic():
            description = import_module(f"dev.scenarios.{name}").create_scenario(**parameters)
        # The query planner needs statistics on the new rows before autovacuum would gather them.
        with connection.cursor() as cursor:
            cursor.execute("VACUUM ANALYZE")
        self.stdout.write(json.dumps(description, cls=DjangoJSONEncoder))
