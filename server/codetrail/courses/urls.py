from django.urls import path

from codetrail.courses.views import classes, courses, enrollments, units

urlpatterns = [
    path("courses", courses.CourseListView.as_view()),
    path("courses/<uuid:course_id>", courses.CourseView.as_view()),
    path("courses/<uuid:course_id>/archive", courses.CourseArchiveView.as_view()),
    path("courses/<uuid:course_id>/units", units.UnitListView.as_view()),
    path("courses/<uuid:course_id>/unit-order", units.UnitOrderView.as_view()),
    path("units/<uuid:unit_id>", units.UnitView.as_view()),
    path("units/<uuid:unit_id>/archive", units.UnitArchiveView.as_view()),
    path("classes", classes.ClassListView.as_view()),
    path("classes/<uuid:class_id>", classes.ClassView.as_view()),
    path("classes/<uuid:class_id>/archive", classes.ClassArchiveView.as_view()),
    path(
        "classes/<uuid:class_id>/enrollable-students",
        enrollments.EnrollableStudentListView.as_view(),
    ),
    path("classes/<uuid:class_id>/enrollments", enrollments.EnrollmentListView.as_view()),
    path("enrollments/<uuid:enrollment_id>/end", enrollments.EnrollmentEndView.as_view()),
]
