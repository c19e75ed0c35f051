"""The seed fills the lists and nullable fields that the matrix's tenant leaves empty."""

import re

import pytest

from codetrail.accounts.models import User
from codetrail.operations.encrypted_rows import list_encrypted_models
from dev.seed.logins import ADMIN_EMAIL, PARENT_EMAIL, TEACHER_EMAIL
from tests.corruption import corrupt_row
from tests.fuzzing.conformance import check_responses
from tests.permissions.route_case import TENANT_CALLERS, RouteCase, load_route_cases
from tests.permissions.tenants import Tenant


@pytest.fixture
def seeded_tenant(seeded_db, new_user):
    parent = User.objects.get(email=PARENT_EMAIL)
    students = [link.student for link in parent.guardian_links.all()]
    [student] = [student for student in students if student.name == "Mina Park"]
    enrollment = student.enrollments.earliest("started_at")
    course = enrollment.course_class.course
    return Tenant(
        academy=parent.academy,
        admin=User.objects.get(email=ADMIN_EMAIL),
        teacher=User.objects.get(email=TEACHER_EMAIL),
        parent=parent,
        new_user=new_user,
        student=student,
        course=course,
        unit=course.units.first(),
        course_class=enrollment.course_class,
        enrollment=enrollment,
    )


def is_readable_with_tenant_ids(route, tenant):
    parameter_names = set(re.findall(r"{(\w+)}", route))
    return route.startswith("GET") and parameter_names <= tenant.get_path_parameters().keys()


def check_reads(seeded_tenant):
    for case in load_route_cases():
        if is_readable_with_tenant_ids(case.route, seeded_tenant):
            read_case = RouteCase(case.route, case.allowed_callers)
            check_responses(read_case, seeded_tenant, callers=TENANT_CALLERS, example_count=1)


def test_reads_of_the_seeded_academy_conform_to_schema(seeded_tenant):
    check_reads(seeded_tenant)


def test_reads_conform_to_schema_with_corrupt_rows_in_every_table(seeded_tenant):
    for model in list_encrypted_models():
        for row in model.objects.all():
            corrupt_row(row)

    check_reads(seeded_tenant)
