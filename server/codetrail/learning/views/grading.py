from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.core.pagination import FeedPagination
from codetrail.core.validation import validate_body, validate_query
from codetrail.courses.models import Unit
from codetrail.learning.models import GradeEntry
from codetrail.learning.selectors.grade_entries import get_history_entries
from codetrail.learning.selectors.grading_suggestions import list_problem_titles
from codetrail.learning.serializers.grade_entries import (
    GradeEntrySerializer,
    GradeHistoryEntrySerializer,
    GradeHistoryQuerySerializer,
    ProblemTitlesSerializer,
)
from codetrail.learning.serializers.publishing import PublishInputSerializer
from codetrail.learning.services.publishing import publish_grades
from codetrail.scheduling.models import CourseClass


class ClassGradesView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="publish_grades",
        request=PublishInputSerializer,
        responses=GradeEntrySerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        entries = publish_grades(
            teacher=request.user,
            course_class=get_object_or_404(CourseClass, id=class_id),
            **validate_body(request, PublishInputSerializer),
        )
        return Response(GradeEntrySerializer(entries, many=True).data)


class GradeHistoryPagination(FeedPagination):
    ordering = ("-date", "student_id", "id")


@extend_schema_view(
    get=extend_schema(operation_id="list_grade_entries", parameters=[GradeHistoryQuerySerializer])
)
class GradeHistoryView(ListAPIView[GradeEntry]):
    request: AuthenticatedRequest
    permission_classes = [IsStaff]
    serializer_class = GradeHistoryEntrySerializer
    pagination_class = GradeHistoryPagination

    def get_queryset(self) -> QuerySet[GradeEntry]:
        return get_history_entries(
            academy=self.request.user.get_academy(),
            filters=validate_query(self.request, GradeHistoryQuerySerializer),
        )


class ProblemTitlesView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="list_problem_titles", responses=ProblemTitlesSerializer)
    def get(self, request: AuthenticatedRequest, unit_id: UUID) -> Response:
        titles = list_problem_titles(unit=get_object_or_404(Unit, id=unit_id))
        return Response(ProblemTitlesSerializer({"titles": titles}).data)
