"""The demo accounts. The Node tools read the same file."""

import json
from pathlib import Path

LOGINS: dict[str, str] = json.loads(Path(__file__).with_suffix(".json").read_text())


def format_logins() -> str:
    return f"""Test logins, with the password {LOGINS["password"]} or a code from the SMTP sink:
  {LOGINS["student"]:24} student with a streak
  {LOGINS["newStudent"]:24} student with no logs
  {LOGINS["admin"]:24} admin
  {LOGINS["newAdmin"]:24} admin with no students
  {LOGINS["siblings"]:24} two siblings (code only)"""
