"""A local SMTP server that prints sign-in codes and delivers nothing: `python -m dev.smtp_sink`."""

import asyncio
import json
import re
import time
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

import click
from aiosmtpd.smtp import SMTP, Envelope, Session

CODE_LINE = re.compile(r"^.+: \d{6}$", re.MULTILINE)


class SinkHandler:
    def __init__(self, output_directory: Path | None) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content().replace("\r\n", "\n")
        recipient = envelope.rcpt_tos[0]
        for code_line in CODE_LINE.findall(text):
            click.echo(f"Sign-in code sent to {recipient} for {code_line}")
        if self.output_directory:
            fields = {"to": recipient, "subject": message["Subject"], "text": text}
            save_message(fields, self.output_directory)
        return "250 OK"


def save_message(fields: dict[str, str], output_directory: Path) -> None:
    """Write a JSON file atomically. File names sort in order of arrival."""
    output_directory.mkdir(parents=True, exist_ok=True)
    temporary_path = output_directory / f"{time.time_ns()}.tmp"
    temporary_path.write_text(json.dumps(fields))
    temporary_path.rename(temporary_path.with_suffix(".json"))


async def serve_smtp(handler: SinkHandler, port: int) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


@click.command()
@click.option("--port", envvar="SMTP_PORT", default=1025)
@click.option("--output-directory", type=click.Path(path_type=Path), help="Save mails as JSON.")
def run_sink(port: int, output_directory: Path | None) -> None:
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(SinkHandler(output_directory), port))


if __name__ == "__main__":
    run_sink()
