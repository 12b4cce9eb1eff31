"""A module imports only its own layer and earlier ones. Models and routes are exempt."""

import ast
from pathlib import Path

import pytest

import plantroom

PACKAGE_DIRECTORY = Path(plantroom.__file__).parent
LAYERS = [
    "mail",
    "auth",
    "staff",
    "files",
    "projects",
    "realtime",
    "notifications",
    "equipment",
    "alarms",
    "gateways",
    "energy",
    "telemetry",
    "early_warnings",
    "assignments",
    "inspections",
    "work_orders",
    "maintenance_plans",
    "portfolio",
    "reports",
    "labels",
    "workflows",
    "imports",
    "mqtt",
    "jobs",
    "migrations",
    "routers",
    "app",
    "cli",
    "__main__",
]
SERVICE_PATHS = [
    path.relative_to(PACKAGE_DIRECTORY)
    for path in sorted(PACKAGE_DIRECTORY.rglob("*.py"))
    if not path.stem.endswith(("routes", "models"))
]


def get_layer_index(name):
    """Modules that are not in `LAYERS` are infrastructure, which comes first."""
    return LAYERS.index(name) if name in LAYERS else -1


def list_imported_modules(path):
    nodes = ast.walk(ast.parse((PACKAGE_DIRECTORY / path).read_text()))
    modules = [node.module for node in nodes if isinstance(node, ast.ImportFrom)]
    return [module for module in modules if module.startswith("plantroom.")]


@pytest.mark.parametrize("layer", sorted({path.parts[0] for path in SERVICE_PATHS}))
def test_layer_imports_no_later_layer(layer):
    violations = [
        f"{path} imports {module}"
        for path in SERVICE_PATHS
        if path.parts[0] == layer
        for module in list_imported_modules(path)
        if not module.endswith("models")
        and get_layer_index(module.split(".")[1]) > get_layer_index(layer.removesuffix(".py"))
    ]
    assert violations == []
