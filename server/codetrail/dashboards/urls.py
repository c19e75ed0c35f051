from django.urls import path

from codetrail.dashboards.views.academy_month import (
    AcademyMonthView,
    MonthStudentListView,
    UngradedLessonListView,
)
from codetrail.dashboards.views.account import AccountView
from codetrail.dashboards.views.admin_overview import AdminOverviewView
from codetrail.dashboards.views.coming_up import ComingUpView
from codetrail.dashboards.views.course_progress import CourseProgressView
from codetrail.dashboards.views.grading import GradingView
from codetrail.dashboards.views.home import HomeView
from codetrail.dashboards.views.messages_tab import MessagesTabView
from codetrail.dashboards.views.monthly_report import MonthlyReportView
from codetrail.dashboards.views.parent_requests import ParentRequestsView
from codetrail.dashboards.views.today import TodayView, UnscheduledStudentListView

urlpatterns = [
    path("admin/overview", AdminOverviewView.as_view()),
    path("admin/month", AcademyMonthView.as_view()),
    path("admin/month/students", MonthStudentListView.as_view()),
    path("admin/month/ungraded-lessons", UngradedLessonListView.as_view()),
    path("me", AccountView.as_view()),
    path("students/<uuid:student_id>/home", HomeView.as_view()),
    path(
        "students/<uuid:student_id>/courses/<uuid:course_id>/progress", CourseProgressView.as_view()
    ),
    path("students/<uuid:student_id>/messages-tab", MessagesTabView.as_view()),
    path("grading", GradingView.as_view()),
    path("today", TodayView.as_view()),
    path("today/unscheduled-students", UnscheduledStudentListView.as_view()),
    path("students/<uuid:student_id>/monthly-report", MonthlyReportView.as_view()),
    path("parent-requests", ParentRequestsView.as_view()),
    path("coming-up", ComingUpView.as_view()),
]
