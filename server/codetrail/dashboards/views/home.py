from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.dashboards.selectors.home import get_home
from codetrail.dashboards.serializers.home import HomeSerializer
from codetrail.students.models import Student


class HomeView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(operation_id="get_home", responses=HomeSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        return Response(HomeSerializer(get_home(user=request.user, student_id=student.id)).data)
