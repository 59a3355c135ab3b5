from io import BytesIO

import requests


def send_through_client(client, request):
    """Send a `requests.Request` through a Flask test client, whose token takes precedence."""
    prepared = request.prepare()
    if client.token_claims:
        del prepared.headers["Authorization"]
    result = client.open(
        prepared.path_url,
        method=prepared.method,
        headers=dict(prepared.headers),
        data=prepared.body,
    )
    response = requests.Response()
    response.status_code, response.raw = result.status_code, BytesIO(result.data)
    return response
