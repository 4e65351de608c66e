#!/bin/sh
# Static checks of the address server. `npm run lint:server` runs this in server/, through Poetry.
set -eu
export ENV_FILE=.env.development

ruff check . ../dev/server
ruff format --check . ../dev/server
mypy

# makemigrations reads the migration history, and warns if the database does not exist yet.
python -W ignore::RuntimeWarning manage.py makemigrations --check --dry-run

if ! python manage.py spectacular --validate --fail-on-warn | diff -u openapi.yaml -; then
  echo 'server/openapi.yaml is stale. Run `npm run generate:api`.' >&2
  exit 1
fi

DEBUG=false SECRET_KEY="$(python -c 'import secrets; print(secrets.token_urlsafe(50))')" \
  python manage.py check --deploy --fail-level WARNING
