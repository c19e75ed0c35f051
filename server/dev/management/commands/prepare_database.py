import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="Delete the database and its Redis keys first."
        )

    def handle(self, *args: object, **options: object) -> None:
        should_reset = bool(options["reset"])
        try:
            prepare_redis(should_reset=should_reset)
        except redis.RedisError as error:
            raise CommandError(f"Cannot use Redis at REDIS_URL: {error}") from error
        try:
            create_database(should_reset=should_reset)
        except psycopg.Error as error:
            reason = str(error).partition("\n")[0]
            raise CommandError(f"Cannot use PostgreSQL at DATABASE_URL: {reason}") from error
        call_command("migrate", verbosity=0)


def prepare_redis(*, should_reset: bool) -> None:
    client = redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUT_OPTIONS)
    client.ping()
    if should_reset:
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}*", count=1000):
            client.delete(key)


def create_database(*, should_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 3}
    with psycopg.connect(**parameters, autocommit=True) as maintenance_connection:
        if should_reset:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            maintenance_connection.execute(statement.format(sql.Identifier(name)))
        rows = maintenance_connection.execute("SELECT FROM pg_database WHERE datname = %s", [name])
        if rows.rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {}")
            maintenance_connection.execute(statement.format(sql.Identifier(name)))
