from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.scheduling.selectors.classes import get_class, list_enrollable_students
from codetrail.scheduling.serializers.enrollments import (
    ClassStudentSerializer,
)


class EnrollableStudentListView(APIView):
    @extend_schema(
        operation_id="list_enrollable_students", responses=ClassStudentSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        course_class = get_class(academy=request.user.get_academy(), class_id=class_id)
        students = list_enrollable_students(course_class=course_class)
        return Response(ClassStudentSerializer(students, many=True).data)
