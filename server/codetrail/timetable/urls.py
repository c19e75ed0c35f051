from django.urls import path

from codetrail.timetable.views import enrollments

urlpatterns = [
    path("classes/<uuid:class_id>/enrollments", enrollments.EnrollmentListView.as_view()),
    path("enrollments/<uuid:enrollment_id>/change", enrollments.EnrollmentChangeView.as_view()),
    path("enrollments/<uuid:enrollment_id>/end", enrollments.EnrollmentEndView.as_view()),
]
