from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAdminOrStaffReadOnly
from codetrail.core.validation import validate_body
from codetrail.courses.models import Course
from codetrail.courses.selectors.courses import list_courses
from codetrail.courses.serializers.courses import (
    CourseEditSerializer,
    CourseSerializer,
    CourseSummarySerializer,
    NewCourseSerializer,
)
from codetrail.courses.services.courses import (
    archive_course,
    create_course,
    restore_course,
    update_course,
)


class CourseListView(APIView):
    permission_classes = [IsAdminOrStaffReadOnly]

    @extend_schema(operation_id="list_courses", responses=CourseSummarySerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        courses = list_courses(academy=request.user.get_academy())
        return Response(CourseSummarySerializer(courses, many=True).data)

    @extend_schema(
        operation_id="create_course", request=NewCourseSerializer, responses={201: CourseSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, NewCourseSerializer)
        course = create_course(academy=request.user.get_academy(), **data)
        return Response(CourseSerializer(course).data, status=201)


class CourseView(APIView):
    permission_classes = [IsAdminOrStaffReadOnly]

    @extend_schema(operation_id="get_course", responses=CourseSerializer)
    def get(self, request: AuthenticatedRequest, course_id: UUID) -> Response:
        return Response(CourseSerializer(get_object_or_404(Course, id=course_id)).data)

    @extend_schema(
        operation_id="update_course", request=CourseEditSerializer, responses=CourseSerializer
    )
    def put(self, request: AuthenticatedRequest, course_id: UUID) -> Response:
        data = validate_body(request, CourseEditSerializer)
        return Response(CourseSerializer(update_course(course_id=course_id, **data)).data)


class CourseArchiveView(APIView):
    @extend_schema(operation_id="archive_course", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, course_id: UUID) -> Response:
        archive_course(course_id=course_id)
        return Response(status=204)

    @extend_schema(operation_id="restore_course", responses={204: None})
    def delete(self, request: AuthenticatedRequest, course_id: UUID) -> Response:
        restore_course(course_id=course_id)
        return Response(status=204)
