from flask import has_app_context
from flask.testing import FlaskClient

from qandil.auth.tokens import create_token
from qandil.database import db


class ApiClient(FlaskClient):
    """Gives each request its own session, as in production.

    The test's session is committed before a request and expired after it, so each side sees the
    other's writes. The token has the version that `profile` had when the client was created.
    """

    def __init__(self, *args, profile=None, **kwargs):
        super().__init__(*args, **kwargs)
        self.token_claims = (profile.id, profile.token_version) if profile else None

    def open(self, *args, **kwargs):
        if has_app_context():
            db.session.commit()
        with self.application.app_context():
            if self.token_claims:
                token = create_token(*self.token_claims)
                self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response
