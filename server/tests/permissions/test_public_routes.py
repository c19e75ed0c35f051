from django.urls import URLResolver, get_resolver
from rest_framework.schemas.generators import is_api_view


def generate_url_patterns(resolver):
    for pattern in resolver.url_patterns:
        if isinstance(pattern, URLResolver):
            yield from generate_url_patterns(pattern)
        else:
            yield pattern


def test_only_public_routes_are_outside_the_matrix():
    url_patterns = generate_url_patterns(get_resolver())

    assert {str(url.pattern) for url in url_patterns if not is_api_view(url.callback)} == {
        ".well-known/apple-app-site-association",
        ".well-known/assetlinks.json",
        "account-deletion",
        "email-restore",
        "health/ready",
        "privacy",
    }
