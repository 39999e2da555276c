"""Creates or drops the database that DATABASE_URL names. Each failure is one line with its fix."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

# Only a database with this comment is dropped, because DATABASE_URL can be left over from
# another project.
OWNER_COMMENT = "FirstFix development data"
EXAMPLE_URL = "postgresql://USER:PASSWORD@localhost:5432/firstfix_dev"
CONNECT_TIMEOUT_SECONDS = 5


def parse_database_name(database_url: str) -> str:
    try:
        name = conninfo_to_dict(database_url).get("dbname")
    except psycopg.ProgrammingError:
        name = None
    if not name:
        sys.exit(f"DATABASE_URL does not name a database. Set it to {EXAMPLE_URL}.")
    return str(name)


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        # libpq gives a failed connection no SQLSTATE, only this text.
        message = str(error).splitlines()[0]
        reason = message.rpartition(": ")[2].strip()
        if "FATAL" in message or "password" in message:
            sys.exit(
                f"PostgreSQL refused the role ({reason}). Run "
                f'"sudo -u postgres createuser --createdb $USER", '
                f"or set DATABASE_URL to {EXAMPLE_URL}."
            )
        sys.exit(
            f"PostgreSQL is unreachable ({reason}). Start it, or set DATABASE_URL to {EXAMPLE_URL}."
        )


def find_database_id(connection: psycopg.Connection, name: str) -> int | None:
    row = connection.execute("SELECT oid FROM pg_database WHERE datname = %s", [name]).fetchone()
    return row[0] if row else None


def create_database(connection: psycopg.Connection, name: str) -> None:
    """Create the database if it is missing, and write its object id to standard output."""
    if find_database_id(connection, name) is None:
        identifier = sql.Identifier(name)
        connection.execute(
            sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(identifier)
        )
        connection.execute(
            sql.SQL("COMMENT ON DATABASE {} IS {}").format(identifier, OWNER_COMMENT)
        )
    sys.stdout.write(f"{find_database_id(connection, name)}\n")


def drop_database(connection: psycopg.Connection, name: str) -> None:
    row = connection.execute(
        "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s", [name]
    ).fetchone()
    if row is None:
        return
    if row[0] != OWNER_COMMENT:
        sys.exit(
            f'Database "{name}" was not created by the dev scripts. '
            "Drop it yourself, or change DATABASE_URL."
        )
    connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(name)))


def main() -> None:
    run_action = {"create": create_database, "drop": drop_database}[sys.argv[1]]
    database_url = os.environ["DATABASE_URL"]
    name = parse_database_name(database_url)
    with connect_to_server(database_url) as connection:
        try:
            run_action(connection, name)
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            sys.exit(
                f'Role "{role}" cannot {sys.argv[1]} database "{name}". '
                f'As a superuser, run: ALTER ROLE "{role}" CREATEDB'
            )
        except psycopg.errors.ObjectInUse:
            sys.exit(f'Database "{name}" is in use. Stop "npm run dev" and its other clients.')


if __name__ == "__main__":
    main()
