"""Builds the requests of a route from its rule and its OpenAPI description."""

from uuid import uuid4

from pydantic.alias_generators import to_snake

from tests.isolation.records import fill_template
from tests.isolation.rules import ROUTE_RULES


def list_queries(app, route, values):
    """Returns the required parameters, alone and with each optional id filter."""
    method, path = route.split()
    operation = app.openapi()["paths"].get(path, {}).get(method.lower(), {})
    required_query, filters = {}, []
    for parameter in operation.get("parameters", []):
        name = parameter["name"]
        if parameter["in"] == "query" and parameter.get("required"):
            required_query[name] = values[to_snake(name)]
        elif parameter["in"] == "query" and "'uuid'" in str(parameter["schema"]):
            filters.append({name: values[to_snake(name)]})
    return [required_query | id_filter for id_filter in [{}, *filters]]


def build_requests(client, route, dataset):
    """Returns requests that are valid in dataset's organization, and name its records."""
    rule = ROUTE_RULES[route]
    method, path = route.split()
    values = dataset.values | {"new_email": f"{uuid4().hex}@example.com"}
    path_values = values | {name: values[alias] for name, alias in rule.aliases.items()}
    return [
        client.build_request(
            method,
            fill_template(path.replace(":path", ""), path_values),
            params=query,
            json=fill_template(rule.json, values),
            data=fill_template(rule.data, values),
            files=rule.files,
        )
        for query in list_queries(dataset.tenant.app, route, values)
    ]


def describe_request(request):
    """Returns the text of request, which a reply may repeat."""
    return f"{request.url} {request.read().decode(errors='replace')}"
