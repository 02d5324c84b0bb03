import base64
import random

import pytest
from pydantic import ValidationError

from aislemark.settings import Settings


def load_key(secret_key):
    settings = Settings(database_url="postgresql://localhost/aislemark", secret_key=secret_key)
    return settings.secret_key.get_secret_value()


@pytest.mark.parametrize(
    "secret_key",
    [
        "9f86d081884c7d659a2feaa0c55ad01",
        "a" * 32,
        "0123456789abcdef" * 4,
        "abcdefghijklmnopqrstuvwxyz0123456789",
        "aislemark-development-key-not-for-production",
        "please-CHANGE-me-before-you-go-live-0",
    ],
)
def test_a_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        load_key(secret_key)


@pytest.mark.parametrize("encode", [base64.b16encode, base64.b64encode])
def test_32_random_characters_are_accepted(encode):
    generator = random.Random(0)
    keys = [encode(generator.randbytes(32)).decode()[:32] for _ in range(100)]

    assert list(map(load_key, keys)) == keys


@pytest.mark.parametrize(
    "secret_key",
    [
        "unbolted exchange gravy mollusk pampered secretary trombone",
        f"aislemark-production-{random.Random(0).randbytes(16).hex()}",
    ],
)
def test_a_strong_secret_key_may_contain_a_placeholder_word(secret_key):
    assert load_key(secret_key) == secret_key
