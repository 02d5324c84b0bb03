"""Renders the emails and the sign-in page from templates/."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

ENVIRONMENT = Environment(
    loader=PackageLoader("aislemark"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **values: object) -> str:
    return ENVIRONMENT.get_template(f"{template_name}.jinja").render(values)
