from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.timetable.serializers.changes import PreviewQuerySerializer, TimetableWriteSerializer
from codetrail.timetable.serializers.enrollments import (
    EnrollmentChangeSerializer,
    EnrollmentEndSerializer,
    EnrollmentInputSerializer,
)
from codetrail.timetable.services.enrollments import (
    change_enrollment,
    clear_enrollment_end,
    end_enrollment,
    start_enrollments,
)
from codetrail.timetable.views.previews import allow_preview, build_change_response


class EnrollmentListView(APIView):
    @extend_schema(
        operation_id="enroll_students",
        parameters=[PreviewQuerySerializer],
        request=EnrollmentInputSerializer,
        responses={201: TimetableWriteSerializer},
    )
    @allow_preview
    def post(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        course_class = get_object_or_404(CourseClass, id=class_id)
        data = validate_body(request, EnrollmentInputSerializer)
        change = start_enrollments(course_class=course_class, **data)
        return build_change_response(change, status=201)


class EnrollmentChangeView(APIView):
    @extend_schema(
        operation_id="change_enrollment",
        parameters=[PreviewQuerySerializer],
        request=EnrollmentChangeSerializer,
        responses=TimetableWriteSerializer,
    )
    @allow_preview
    def post(self, request: AuthenticatedRequest, enrollment_id: UUID) -> Response:
        enrollment = get_object_or_404(Enrollment, id=enrollment_id)
        data = validate_body(request, EnrollmentChangeSerializer)
        change = change_enrollment(enrollment=enrollment, **data)
        return build_change_response(change)


class EnrollmentEndView(APIView):
    @extend_schema(
        operation_id="end_enrollment",
        parameters=[PreviewQuerySerializer],
        request=EnrollmentEndSerializer,
        responses=TimetableWriteSerializer,
    )
    @allow_preview
    def post(self, request: AuthenticatedRequest, enrollment_id: UUID) -> Response:
        enrollment = get_object_or_404(Enrollment, id=enrollment_id)
        data = validate_body(request, EnrollmentEndSerializer)
        change = end_enrollment(enrollment=enrollment, **data)
        return build_change_response(change)

    @extend_schema(
        operation_id="clear_enrollment_end",
        parameters=[PreviewQuerySerializer],
        responses={200: TimetableWriteSerializer},
    )
    @allow_preview
    def delete(self, request: AuthenticatedRequest, enrollment_id: UUID) -> Response:
        change = clear_enrollment_end(enrollment=get_object_or_404(Enrollment, id=enrollment_id))
        return build_change_response(change)
