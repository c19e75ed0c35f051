from django.urls import path

from codetrail.scheduling.views import classes, enrollments

urlpatterns = [
    path("classes", classes.ClassListView.as_view()),
    path("classes/<uuid:class_id>", classes.ClassView.as_view()),
    path("classes/<uuid:class_id>/archive", classes.ClassArchiveView.as_view()),
    path(
        "classes/<uuid:class_id>/enrollable-students",
        enrollments.EnrollableStudentListView.as_view(),
    ),
]
