"""Delivery of mail through Flask-Mail."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message
from gevent import Timeout

from qandil.errors import ApiError

# Shorter than the app's request timeout of 15 s.
SMTP_TIMEOUT_SECONDS = 10.0


class SmtpConnection(Connection):
    """Adds the socket timeout and certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        address = (mail.server, mail.port or 0)
        host: smtplib.SMTP
        if mail.use_ssl:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


def send_message(message: Message) -> None:
    """Raises `mail_unavailable` if the SMTP server refuses, is unreachable or times out."""
    try:
        # The socket timeout bounds each SMTP command; this one bounds their sum.
        with (
            Timeout(SMTP_TIMEOUT_SECONDS, TimeoutError("The SMTP session timed out.")),
            SmtpConnection(current_app.extensions["mail"]) as connection,
        ):
            connection.send(message)
    except OSError as error:
        current_app.logger.error("Mail delivery failed: %r", error)
        raise ApiError(
            503, "mail_unavailable", "The mail server did not accept the message."
        ) from error
