from rest_framework.test import APIClient

from chalkup.accounts.tokens import issue_token


def create_client(profile=None):
    """Return an API client, signed in as `profile` if one is given."""
    client = APIClient()
    if profile is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(profile=profile)}")
    return client


def get_error(response):
    """Return a refusal's status code and error code."""
    return response.status_code, response.json()["error"]["code"]


def get_message(response):
    return response.json()["error"]["message"]
