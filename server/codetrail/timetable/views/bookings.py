from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.attendance.serializers.days import AttendanceDaySerializer, BookingSerializer
from codetrail.core.validation import validate_body, validate_query
from codetrail.students.models import Student
from codetrail.timetable.selectors.bookings import list_bookable_lessons, list_upcoming_days
from codetrail.timetable.serializers.bookings import (
    BookableLessonQuerySerializer,
    BookableLessonSerializer,
    BookingInputSerializer,
    BookingWriteSerializer,
)
from codetrail.timetable.serializers.changes import PreviewQuerySerializer, TimetableWriteSerializer
from codetrail.timetable.services.bookings import book_lesson, cancel_booking
from codetrail.timetable.views.previews import allow_preview, build_change_response


class UpcomingLessonListView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="list_upcoming_lessons", responses=AttendanceDaySerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        days = list_upcoming_days(student=get_object_or_404(Student, id=student_id))
        return Response(AttendanceDaySerializer(days, many=True).data)


class BookableLessonListView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="list_bookable_lessons",
        parameters=[BookableLessonQuerySerializer],
        responses=BookableLessonSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        """List the lessons of 7 days that the student can join."""
        student = get_object_or_404(Student, id=student_id)
        query = validate_query(request, BookableLessonQuerySerializer)
        lessons = list_bookable_lessons(student=student, **query)
        return Response(BookableLessonSerializer(lessons, many=True).data)


class BookingListView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="book_lesson",
        parameters=[PreviewQuerySerializer],
        request=BookingInputSerializer,
        responses=BookingWriteSerializer,
    )
    @allow_preview
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        data = validate_body(request, BookingInputSerializer)
        academy = request.user.get_academy()
        booking, change = book_lesson(academy=academy, student_id=student_id, **data)
        return build_change_response(change, {"booking": BookingSerializer(booking).data})


class BookingView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="cancel_booking",
        parameters=[PreviewQuerySerializer],
        responses={200: TimetableWriteSerializer},
    )
    @allow_preview
    def delete(self, request: AuthenticatedRequest, booking_id: UUID) -> Response:
        change = cancel_booking(academy=request.user.get_academy(), booking_id=booking_id)
        return build_change_response(change)
