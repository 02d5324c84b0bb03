"""Imports every table, so that `metadata` describes the whole schema."""

from importlib import import_module

from aislemark.database import Base

MODEL_MODULES = [
    "auth.models",
    "catalog.models",
    "forms.models",
    "imports.models",
    "integrations.models",
    "missions.models",
    "organizations.models",
    "photos.models",
    "report_emails.models",
    "reports.answers.rollup_models",
    "sync.models",
    "users.models",
    "visits.entry_models",
    "visits.models",
]

for module_name in MODEL_MODULES:
    import_module(f"aislemark.{module_name}")

metadata = Base.metadata
