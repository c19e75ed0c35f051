from django.urls import path

from codetrail.scheduling.views import enrollments

urlpatterns = [
    path(
        "classes/<uuid:class_id>/enrollable-students",
        enrollments.EnrollableStudentListView.as_view(),
    ),
]
