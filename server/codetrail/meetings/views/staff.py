from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.core.pagination import FeedPagination, Ordering
from codetrail.core.validation import validate_body, validate_query
from codetrail.meetings.models import MeetingSlot
from codetrail.meetings.selectors import ScheduleFilter, list_schedule
from codetrail.meetings.serializers import (
    MeetingDecisionSerializer,
    MeetingOfferSerializer,
    MeetingSerializer,
    OfferedSlotsSerializer,
    ScheduleQuerySerializer,
)
from codetrail.meetings.services.decisions import cancel_meeting, confirm_meeting
from codetrail.meetings.services.slots import offer_slots, remove_slot


class SchedulePagination(FeedPagination):
    """Starts at the slot that is nearest to today."""

    def get_ordering(self, request: Request) -> Ordering:
        is_past = request.query_params.get("filter") == ScheduleFilter.PAST
        return ("-starts_at" if is_past else "starts_at", "teacher_id", "id")


@extend_schema_view(
    get=extend_schema(operation_id="list_meeting_slots", parameters=[ScheduleQuerySerializer])
)
class SlotListView(ListAPIView[MeetingSlot]):
    request: AuthenticatedRequest
    permission_classes = [IsStaff]
    pagination_class = SchedulePagination
    serializer_class = MeetingSerializer

    def get_queryset(self) -> QuerySet[MeetingSlot]:
        query = validate_query(self.request, ScheduleQuerySerializer)
        return list_schedule(staff=self.request.user, schedule_filter=query["filter"])

    @extend_schema(
        operation_id="offer_meeting_slots",
        request=MeetingOfferSerializer,
        responses={201: OfferedSlotsSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        offer = offer_slots(staff=request.user, **validate_body(request, MeetingOfferSerializer))
        return Response(OfferedSlotsSerializer(offer).data, status=201)


class SlotView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="remove_meeting_slot", responses={204: None})
    def delete(self, request: AuthenticatedRequest, slot_id: UUID) -> Response:
        remove_slot(slot_id=slot_id)
        return Response(status=204)


class MeetingConfirmationView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="confirm_meeting",
        request=MeetingDecisionSerializer,
        responses=MeetingSerializer,
    )
    def post(self, request: AuthenticatedRequest, slot_id: UUID) -> Response:
        data = validate_body(request, MeetingDecisionSerializer)
        slot = confirm_meeting(staff=request.user, slot_id=slot_id, **data)
        return Response(MeetingSerializer(slot).data)


class MeetingCancellationView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="cancel_meeting",
        request=MeetingDecisionSerializer,
        responses=MeetingSerializer,
    )
    def post(self, request: AuthenticatedRequest, slot_id: UUID) -> Response:
        data = validate_body(request, MeetingDecisionSerializer)
        slot = cancel_meeting(staff=request.user, slot_id=slot_id, **data)
        return Response(MeetingSerializer(slot).data)
