from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.pagination import FeedPagination
from codetrail.core.validation import validate_body
from codetrail.meetings.selectors import get_student_meetings, list_meeting_alerts, list_open_slots
from codetrail.meetings.serializers import (
    MeetingRequestSerializer,
    MeetingSerializer,
    MeetingSlotSerializer,
    StudentMeetingsSerializer,
)
from codetrail.meetings.services.bookings import cancel_own_meeting, request_meeting
from codetrail.notifications.models import Notification
from codetrail.notifications.serializers import NotificationSerializer
from codetrail.students.models import Student


class StudentMeetingsView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="get_student_meetings", responses=StudentMeetingsSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        meetings = get_student_meetings(parent=request.user, student=student)
        return Response(StudentMeetingsSerializer(meetings).data)


@extend_schema_view(get=extend_schema(operation_id="list_meeting_alerts"))
class MeetingAlertListView(ListAPIView[Notification]):
    request: AuthenticatedRequest
    permission_classes = [IsParent]
    pagination_class = FeedPagination
    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        student = get_object_or_404(Student, id=self.kwargs["student_id"])
        return list_meeting_alerts(parent=self.request.user, student=student)


class OpenSlotListView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="list_open_slots", responses=MeetingSlotSerializer(many=True))
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        slots = list_open_slots(student=get_object_or_404(Student, id=student_id))
        return Response(MeetingSlotSerializer(slots, many=True).data)


class MeetingRequestView(APIView):
    permission_classes = [IsParent]

    @extend_schema(
        operation_id="request_meeting",
        request=MeetingRequestSerializer,
        responses=MeetingSerializer,
    )
    def post(self, request: AuthenticatedRequest, slot_id: UUID) -> Response:
        data = validate_body(request, MeetingRequestSerializer)
        slot = request_meeting(parent=request.user, slot_id=slot_id, **data)
        return Response(MeetingSerializer(slot).data)

    @extend_schema(operation_id="cancel_own_meeting", responses={204: None})
    def delete(self, request: AuthenticatedRequest, slot_id: UUID) -> Response:
        cancel_own_meeting(parent=request.user, slot_id=slot_id)
        return Response(status=204)
