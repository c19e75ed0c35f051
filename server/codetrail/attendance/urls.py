from django.urls import path

from codetrail.attendance.views import student_attendance

urlpatterns = [
    path("students/<uuid:student_id>/attendance", student_attendance.AttendanceMonthView.as_view()),
]
