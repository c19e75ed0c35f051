from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.pagination import PageQuerySerializer
from codetrail.core.validation import validate_query
from codetrail.dashboards.selectors.messages_tab import get_messages_tab
from codetrail.dashboards.serializers.messages_tab import MessagesTabSerializer
from codetrail.students.models import Student


class MessagesTabView(APIView):
    permission_classes = [IsParent]

    @extend_schema(
        operation_id="get_messages_tab",
        parameters=[PageQuerySerializer],
        responses=MessagesTabSerializer,
    )
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        query = validate_query(request, PageQuerySerializer)
        tab = get_messages_tab(parent=request.user, student=student, **query)
        return Response(MessagesTabSerializer(tab).data)
