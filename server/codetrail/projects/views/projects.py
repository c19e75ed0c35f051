from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff, IsStaffOrParentReadOnly
from codetrail.core.pagination import FeedPagination
from codetrail.core.validation import validate_body
from codetrail.projects.models import Project
from codetrail.projects.selectors import get_form_options, get_project, list_project_summaries
from codetrail.projects.serializers import (
    NewProjectSerializer,
    ProjectEditSerializer,
    ProjectFormOptionsSerializer,
    ProjectSerializer,
    ProjectSummarySerializer,
)
from codetrail.projects.services.projects import create_project, delete_project, update_project
from codetrail.students.models import Student


@extend_schema_view(get=extend_schema(operation_id="list_projects"))
class ProjectListView(ListAPIView[Project]):
    permission_classes = [IsStaffOrParentReadOnly]
    serializer_class = ProjectSummarySerializer
    pagination_class = FeedPagination

    def get_queryset(self) -> QuerySet[Project]:
        student = get_object_or_404(Student, id=self.kwargs["student_id"])
        return list_project_summaries(student_id=student.id)

    @extend_schema(
        operation_id="create_project",
        request=NewProjectSerializer,
        responses={201: ProjectSerializer},
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        values = validate_body(request, NewProjectSerializer)
        create_project(user=request.user, student=student, **values)
        return Response(ProjectSerializer(get_project(project_id=values["id"])).data, status=201)


class ProjectView(APIView):
    permission_classes = [IsStaffOrParentReadOnly]

    @extend_schema(operation_id="get_project", responses=ProjectSerializer)
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        return Response(ProjectSerializer(get_project(project_id=project_id)).data)

    @extend_schema(
        operation_id="update_project", request=ProjectEditSerializer, responses=ProjectSerializer
    )
    def put(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        values = validate_body(request, ProjectEditSerializer)
        update_project(user=request.user, project_id=project_id, **values)
        return Response(ProjectSerializer(get_project(project_id=project_id)).data)

    @extend_schema(operation_id="delete_project", responses={204: None})
    def delete(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        delete_project(project_id=project_id)
        return Response(status=204)


class ProjectFormOptionsView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="get_project_form_options", responses=ProjectFormOptionsSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        today = request.user.get_academy().get_local_date()
        options = get_form_options(student=student, today=today)
        return Response(ProjectFormOptionsSerializer(options).data)
