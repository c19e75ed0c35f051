from codetrail.scheduling.serializers.classes import CourseClassSerializer
from codetrail.timetable.serializers.changes import TimetableWriteSerializer


class SavedClassSerializer(CourseClassSerializer, TimetableWriteSerializer):
    pass
