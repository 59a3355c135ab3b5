def get_error(response):
    """Return the status and error code of a test client's response."""
    return response.status_code, response.json.get("code")
