from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.scheduling.models import Enrollment
from codetrail.scheduling.selectors.classes import get_class, list_enrollable_students
from codetrail.scheduling.serializers.enrollments import (
    ClassEnrollmentSerializer,
    ClassStudentSerializer,
    EnrollmentInputSerializer,
)
from codetrail.scheduling.services.enrollments import (
    end_enrollment,
    enroll_students,
)


class EnrollableStudentListView(APIView):
    @extend_schema(
        operation_id="list_enrollable_students", responses=ClassStudentSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        course_class = get_class(academy=request.user.get_academy(), class_id=class_id)
        students = list_enrollable_students(course_class=course_class)
        return Response(ClassStudentSerializer(students, many=True).data)


class EnrollmentListView(APIView):
    @extend_schema(
        operation_id="enroll_students",
        request=EnrollmentInputSerializer,
        responses={201: ClassEnrollmentSerializer(many=True)},
    )
    def post(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        data = validate_body(request, EnrollmentInputSerializer)
        course_class = get_class(academy=request.user.get_academy(), class_id=class_id)
        enroll_students(course_class=course_class, **data)
        enrollments = course_class.enrollments.filter(
            student__in=data["student_ids"], ended_at=None
        ).select_related("student")
        return Response(ClassEnrollmentSerializer(enrollments, many=True).data, status=201)


class EnrollmentEndView(APIView):
    @extend_schema(operation_id="end_enrollment", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, enrollment_id: UUID) -> Response:
        end_enrollment(enrollment=get_object_or_404(Enrollment, id=enrollment_id))
        return Response(status=204)
