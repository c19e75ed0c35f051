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
    # Shared by all requests, because each new instance copies all its nested fields.
    serializer = HomeSerializer()

    @extend_schema(operation_id="get_home", responses=HomeSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        home = get_home(user=request.user, student_id=student_id)
        # Row security returns no course of a hidden student, so only an empty list needs the check.
        if not home.courses:
            get_object_or_404(Student, id=student_id)
        return Response(self.serializer.to_representation(home))
