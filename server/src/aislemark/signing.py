"""Keyed hashes of sign-in tokens, codes and photo URLs."""

import hmac

from aislemark.settings import Settings


def compute_signature(settings: Settings, purpose: str, text: str) -> str:
    """Returns the HMAC of text under SECRET_KEY. Each purpose yields different signatures."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{text}".encode(), "sha256").hex()
