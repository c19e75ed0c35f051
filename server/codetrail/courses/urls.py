from django.urls import path

from codetrail.courses.views import courses, units

urlpatterns = [
    path("courses", courses.CourseListView.as_view()),
    path("courses/<uuid:course_id>", courses.CourseView.as_view()),
    path("courses/<uuid:course_id>/archive", courses.CourseArchiveView.as_view()),
    path("courses/<uuid:course_id>/unit-order", units.UnitOrderView.as_view()),
    path("units/<uuid:unit_id>", units.UnitView.as_view()),
]
