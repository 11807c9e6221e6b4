"""Creates the database of DATABASE_URL if it is missing, and migrates it.

Usage: `python -m dev.database [--drop]`
"""

import argparse
import sys

import flask_migrate
import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings
from legato.app import create_app

MAINTENANCE_DATABASE = "postgres"


def get_libpq_url(database_url: str, database_name: str | None = None) -> str:
    """Return the URL as psycopg, psql and pg_dump accept it."""
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = get_libpq_url(database_url, MAINTENANCE_DATABASE)
    return psycopg.connect(server_url, autocommit=True, connect_timeout=10)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("database_url names no database")
    return database_name


def create_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--drop", action="store_true", help="drop the database instead")
    should_drop = parser.parse_args().drop
    settings = DevSettings(log_level="WARNING")
    try:
        if should_drop:
            drop_database(settings.database_url)
            return
        create_database(settings.database_url)
    except psycopg.Error as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"Cannot use PostgreSQL; start it or set DATABASE_URL ({reason})")
    with create_app(settings).app_context():
        flask_migrate.upgrade()


if __name__ == "__main__":
    main()
