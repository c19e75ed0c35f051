from django.urls import path

from codetrail.timetable.views import bookings, classes, enrollments, makeups

urlpatterns = [
    path("classes", classes.ClassListView.as_view()),
    path("classes/<uuid:class_id>", classes.ClassView.as_view()),
    path("classes/<uuid:class_id>/archive", classes.ClassArchiveView.as_view()),
    path("bookings/<uuid:booking_id>", bookings.BookingView.as_view()),
    path("students/<uuid:student_id>/bookable-lessons", bookings.BookableLessonListView.as_view()),
    path("students/<uuid:student_id>/bookings", bookings.BookingListView.as_view()),
    path("students/<uuid:student_id>/lessons", bookings.UpcomingLessonListView.as_view()),
    path("makeups", makeups.MakeupListView.as_view()),
    path(
        "lessons/<uuid:lesson_id>/students/<uuid:student_id>/makeup-waiver",
        makeups.MakeupWaiverView.as_view(),
    ),
    path("classes/<uuid:class_id>/enrollments", enrollments.EnrollmentListView.as_view()),
    path("enrollments/<uuid:enrollment_id>/change", enrollments.EnrollmentChangeView.as_view()),
    path("enrollments/<uuid:enrollment_id>/end", enrollments.EnrollmentEndView.as_view()),
]
