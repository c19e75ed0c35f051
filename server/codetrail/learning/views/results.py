from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.courses.models import Unit
from codetrail.learning.selectors.enrolled_courses import get_student_courses
from codetrail.learning.selectors.results import list_course_results, list_solved_course_problems
from codetrail.learning.selectors.unit_detail import get_unit_detail
from codetrail.learning.serializers.results import (
    CourseResultsSerializer,
    SolvedProblemSerializer,
    UnitDetailSerializer,
)
from codetrail.students.models import Student
from codetrail.students.selectors.visibility import check_student_visible


class ResultsView(APIView):
    permission_classes = [IsAcademyMember]
    reuses_query_plans = True

    @extend_schema(operation_id="list_results", responses=CourseResultsSerializer(many=True))
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        course_results = list_course_results(student_id=student_id)
        if not course_results:
            check_student_visible(student_id=student_id)
        return Response(CourseResultsSerializer(course_results, many=True).data)


class SolvedProblemsView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="list_solved_problems", responses=SolvedProblemSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest, student_id: UUID, course_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        course = get_object_or_404(get_student_courses(student=student), id=course_id)
        problems = list_solved_course_problems(student_id=student.id, course=course)
        return Response(SolvedProblemSerializer(problems, many=True).data)


class StudentUnitView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(operation_id="get_unit_detail", responses=UnitDetailSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID, unit_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        units = Unit.objects.filter(course__in=get_student_courses(student=student))
        unit = get_object_or_404(units.select_related("course"), id=unit_id)
        return Response(UnitDetailSerializer(get_unit_detail(student=student, unit=unit)).data)
