from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember, IsParent
from codetrail.core.pagination import FeedPagination
from codetrail.learning.models import Feedback
from codetrail.learning.selectors.feedback_feed import (
    FEEDBACK_ORDERING,
    list_feedback_with_receipts,
)
from codetrail.learning.serializers.feedback import (
    FeedbackMessageSerializer,
    ReadFeedbackSerializer,
)
from codetrail.learning.services.feedback_receipts import mark_feedback_read, send_thanks
from codetrail.students.models import Student


class FeedbackPagination(FeedPagination):
    ordering = FEEDBACK_ORDERING


@extend_schema_view(get=extend_schema(operation_id="list_feedback"))
class FeedbackFeedView(ListAPIView[Feedback]):
    permission_classes = [IsAcademyMember]
    serializer_class = FeedbackMessageSerializer
    pagination_class = FeedbackPagination

    def get_queryset(self) -> QuerySet[Feedback]:
        student = get_object_or_404(Student, id=self.kwargs["student_id"])
        return list_feedback_with_receipts(student_id=student.id)


class FeedbackReadView(APIView):
    permission_classes = [IsParent]

    @extend_schema(
        operation_id="mark_feedback_read", request=None, responses=ReadFeedbackSerializer
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        feedback_ids = mark_feedback_read(parent=request.user, student=student)
        return Response(ReadFeedbackSerializer({"feedback_ids": feedback_ids}).data)


class FeedbackThanksView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="send_thanks", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, feedback_id: UUID) -> Response:
        send_thanks(parent=request.user, feedback=get_object_or_404(Feedback, id=feedback_id))
        return Response(status=204)
