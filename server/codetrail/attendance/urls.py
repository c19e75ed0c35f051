from django.urls import include, path

from codetrail.attendance.views import (
    absence_reports,
    check_in_batches,
    check_ins,
    lesson_students,
    report_answers,
    student_attendance,
    workbook,
)

lesson_patterns = [
    path("arrivals", check_in_batches.ArrivalBatchView.as_view()),
    path("arrivals/undo", check_in_batches.ArrivalUndoView.as_view()),
    path("departures", check_in_batches.DepartureBatchView.as_view()),
    path("departures/undo", check_in_batches.DepartureUndoView.as_view()),
    path("students/<uuid:student_id>/attendance", lesson_students.LessonAttendanceView.as_view()),
    path("students/<uuid:student_id>/excuse", lesson_students.ExcuseView.as_view()),
    path("students/<uuid:student_id>/missing-alert", lesson_students.MissingAlertView.as_view()),
]

student_patterns = [
    path("attendance", student_attendance.AttendanceMonthView.as_view()),
    path("attendance/history", student_attendance.AttendanceHistoryView.as_view()),
    path("absence-reports", absence_reports.AbsenceReportListView.as_view()),
    path("absence-reports/decline", report_answers.ReportDeclineView.as_view()),
    path("excuses", report_answers.ExcuseBatchView.as_view()),
    path("excuses/undo", report_answers.ExcuseUndoView.as_view()),
]

urlpatterns = [
    path("attendance/arrive", check_ins.ArrivalView.as_view()),
    path("attendance/leave", check_ins.DepartureView.as_view()),
    path("attendance/workbook", workbook.AttendanceWorkbookView.as_view()),
    path("absence-reports/<uuid:report_id>", absence_reports.AbsenceReportView.as_view()),
    path("lessons/<uuid:lesson_id>/", include(lesson_patterns)),
    path("students/<uuid:student_id>/", include(student_patterns)),
]
