from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.dashboards.selectors.home import get_home
from codetrail.dashboards.serializers.home import HomeSerializer
from codetrail.students.selectors.visibility import check_student_visible


class HomeView(APIView):
    permission_classes = [IsAcademyMember]
    reuses_query_plans = True

    @extend_schema(operation_id="get_home", responses=HomeSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        home = get_home(user=request.user, student_id=student_id)
        if not home.courses.enrolled:
            check_student_visible(student_id=student_id)
        return Response(HomeSerializer(home).data)
