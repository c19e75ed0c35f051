from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.dashboards.selectors.course_progress import get_course_progress_detail
from codetrail.dashboards.serializers.course_progress import CourseProgressDetailSerializer
from codetrail.learning.selectors.enrolled_courses import get_student_courses
from codetrail.students.models import Student


class CourseProgressView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(operation_id="get_course_progress", responses=CourseProgressDetailSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID, course_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        courses = get_student_courses(student=student)
        detail = get_course_progress_detail(
            student=student,
            course=get_object_or_404(courses, id=course_id),
            today=request.user.get_academy().get_local_date(),
        )
        return Response(CourseProgressDetailSerializer(detail).data)
