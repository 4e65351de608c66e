#!/bin/sh
# Starts the address server for development. `npm run dev:server` runs this.
set -eu
cd "$(dirname "$0")/../../server"

if ! .venv/bin/python -c 'import django, osmium' 2>/dev/null; then
  echo 'Address server not started: its packages are missing. Run `poetry -C server install`.' >&2
  exit 1
fi

export ENV_FILE="${ENV_FILE:-.env.development}"
export DJANGO_SETTINGS_MODULE=config.settings
export DJANGO_RUNSERVER_HIDE_WARNING=true
export PYTHONPATH="$PWD"
export PYTHONUNBUFFERED=1
exec .venv/bin/python ../dev/server/start_server.py
