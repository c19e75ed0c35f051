from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.core.validation import validate_body, validate_query
from codetrail.students.models import Student
from codetrail.students.selectors.care_notes import get_care_note
from codetrail.students.serializers.contacts import (
    CareNoteEditSerializer,
    CareNoteSerializer,
    ContactDeletionQuerySerializer,
    ContactEditSerializer,
    ContactSerializer,
    NewContactSerializer,
)
from codetrail.students.services.care_notes import save_care_note
from codetrail.students.services.contacts import create_contact, delete_contact, update_contact


class ContactListView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="create_contact",
        request=NewContactSerializer,
        responses={201: ContactSerializer},
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        contact = create_contact(student=student, **validate_body(request, NewContactSerializer))
        return Response(ContactSerializer(contact).data, status=201)


class ContactView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="update_contact", request=ContactEditSerializer, responses=ContactSerializer
    )
    def put(self, request: AuthenticatedRequest, contact_id: UUID) -> Response:
        data = validate_body(request, ContactEditSerializer)
        academy_id = request.user.get_academy().id
        contact = update_contact(academy_id=academy_id, contact_id=contact_id, **data)
        return Response(ContactSerializer(contact).data)

    @extend_schema(
        operation_id="delete_contact",
        parameters=[ContactDeletionQuerySerializer],
        responses={204: None},
    )
    def delete(self, request: AuthenticatedRequest, contact_id: UUID) -> Response:
        query = validate_query(request, ContactDeletionQuerySerializer)
        delete_contact(academy_id=request.user.get_academy().id, contact_id=contact_id, **query)
        return Response(status=204)


class CareNoteView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="save_care_note", request=CareNoteEditSerializer, responses=CareNoteSerializer
    )
    def put(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        save_care_note(student=student, **validate_body(request, CareNoteEditSerializer))
        return Response(CareNoteSerializer(get_care_note(student_id=student.id)).data)
