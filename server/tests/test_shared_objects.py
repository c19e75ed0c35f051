"""A queryset or serializer caches its data, so one that outlives a request can leak that data."""

import inspect
import pkgutil
from importlib import import_module

from django.db.models import QuerySet
from rest_framework.serializers import BaseSerializer

import codetrail


def list_namespaces():
    """Return the production modules and the classes that they define."""
    module_names = [name for _, name, _ in pkgutil.walk_packages(codetrail.__path__, "codetrail.")]
    modules = [import_module(name) for name in module_names if ".tests" not in name]
    classes = [
        member
        for module in modules
        for _, member in inspect.getmembers(module, inspect.isclass)
        if member.__module__ == module.__name__
    ]
    return [*modules, *classes]


def test_no_module_or_class_holds_a_queryset_or_serializer():
    shared_names = [
        f"{namespace.__name__}.{name}"
        for namespace in list_namespaces()
        for name, value in vars(namespace).items()
        if isinstance(value, QuerySet | BaseSerializer)
    ]

    assert shared_names == []
