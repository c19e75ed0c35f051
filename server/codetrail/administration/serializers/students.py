from rest_framework import serializers

from codetrail.core.serializers import RelatedIdField
from codetrail.scheduling.models import CourseClass
from codetrail.students.serializers.paper_consents import PaperConsentInputSerializer
from codetrail.students.serializers.students import StudentInputSerializer


class NewStudentSerializer(StudentInputSerializer):
    id = serializers.UUIDField(source="student_id")
    class_id = RelatedIdField(
        queryset=CourseClass.objects.filter(archived=False), source="course_class", required=False
    )
    paper_consent = PaperConsentInputSerializer(required=False)
