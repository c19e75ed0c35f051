from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.students.models import Student
from codetrail.timetable.selectors.makeups import list_academy_makeups
from codetrail.timetable.serializers.bookings import MakeupSerializer
from codetrail.timetable.services.makeups import delete_makeup_waiver, waive_makeup


class MakeupListView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="list_makeups", responses=MakeupSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the lessons to make up from 60 days ago on, oldest first."""
        makeups = list_academy_makeups(academy=request.user.get_academy())
        return Response(MakeupSerializer(makeups, many=True).data)


class MakeupWaiverView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="waive_makeup", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, lesson_id: UUID, student_id: UUID) -> Response:
        waive_makeup(student=get_object_or_404(Student, id=student_id), lesson_id=lesson_id)
        return Response(status=204)

    @extend_schema(operation_id="delete_makeup_waiver", responses={204: None})
    def delete(self, request: AuthenticatedRequest, lesson_id: UUID, student_id: UUID) -> Response:
        delete_makeup_waiver(student=get_object_or_404(Student, id=student_id), lesson_id=lesson_id)
        return Response(status=204)
