from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.models import Academy
from codetrail.accounts.permissions import IsAdminOrStaffReadOnly
from codetrail.administration.serializers.students import NewStudentSerializer
from codetrail.administration.services.student_deletion import delete_unused_student
from codetrail.administration.services.students import (
    archive_student,
    create_student,
    restore_student,
)
from codetrail.core.validation import validate_body, validate_query
from codetrail.dashboards.selectors.student_list import get_student_page
from codetrail.dashboards.selectors.student_profile import get_student_profile
from codetrail.dashboards.serializers.student_list import (
    StudentPageQuerySerializer,
    StudentPageSerializer,
)
from codetrail.dashboards.serializers.student_profile import StudentProfileSerializer
from codetrail.students.models import Student
from codetrail.students.selectors.plausibility import check_plausibility
from codetrail.students.serializers.students import (
    StudentEditSerializer,
    StudentSerializer,
)
from codetrail.students.services.students import update_student
from codetrail.timetable.serializers.changes import PreviewQuerySerializer, TimetableWriteSerializer
from codetrail.timetable.views.previews import allow_preview, build_change_response


class StudentListView(APIView):
    permission_classes = [IsAdminOrStaffReadOnly]

    @extend_schema(
        operation_id="list_students",
        parameters=[StudentPageQuerySerializer],
        responses=StudentPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(request, StudentPageQuerySerializer)
        page = get_student_page(academy=request.user.get_academy(), **query)
        return Response(StudentPageSerializer(page).data)

    @extend_schema(
        operation_id="create_student",
        request=NewStudentSerializer,
        responses={201: StudentSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, NewStudentSerializer)
        _run_requested_check(
            data, academy=request.user.get_academy(), student_id=data["student_id"]
        )
        student = create_student(academy=request.user.get_academy(), **data)
        return Response(StudentSerializer(student).data, status=201)


class StudentView(APIView):
    permission_classes = [IsAdminOrStaffReadOnly]

    @extend_schema(operation_id="get_student_profile", responses=StudentProfileSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        profile = get_student_profile(student=get_object_or_404(Student, id=student_id))
        return Response(StudentProfileSerializer(profile).data)

    @extend_schema(
        operation_id="update_student", request=StudentEditSerializer, responses=StudentSerializer
    )
    def put(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        data = validate_body(request, StudentEditSerializer)
        _run_requested_check(data, academy=request.user.get_academy(), student_id=student.id)
        update_student(student=student, **data)
        return Response(StudentSerializer(student).data)


class StudentArchiveView(APIView):
    @extend_schema(
        operation_id="archive_student",
        request=None,
        parameters=[PreviewQuerySerializer],
        responses={200: TimetableWriteSerializer},
    )
    @allow_preview
    def put(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        change = archive_student(student=get_object_or_404(Student, id=student_id))
        return build_change_response(change)

    @extend_schema(
        operation_id="restore_student",
        request=None,
        parameters=[PreviewQuerySerializer],
        responses={200: TimetableWriteSerializer},
    )
    @allow_preview
    def delete(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        change = restore_student(student=get_object_or_404(Student, id=student_id))
        return build_change_response(change)


class StudentDeletionView(APIView):
    is_exclusive = True

    @extend_schema(operation_id="delete_student", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        delete_unused_student(student=get_object_or_404(Student, id=student_id))
        return Response(status=204)


def _run_requested_check(data: dict[str, Any], *, academy: Academy, student_id: UUID) -> None:
    """Remove `checks_plausibility` from `data`, and run the check if it is true."""
    if data.pop("checks_plausibility"):
        check_plausibility(
            academy=academy, student_id=student_id, name=data["name"], birth_date=data["birth_date"]
        )
