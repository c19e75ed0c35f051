from django.urls import path

from codetrail.learning.views.feedback_feed import (
    FeedbackFeedView,
    FeedbackReadView,
    FeedbackThanksView,
)
from codetrail.learning.views.grading import ClassGradesView, GradeHistoryView, ProblemTitlesView
from codetrail.learning.views.results import ResultsView, SolvedProblemsView, StudentUnitView

urlpatterns = [
    path("students/<uuid:student_id>/results", ResultsView.as_view()),
    path(
        "students/<uuid:student_id>/courses/<uuid:course_id>/problems", SolvedProblemsView.as_view()
    ),
    path("students/<uuid:student_id>/units/<uuid:unit_id>", StudentUnitView.as_view()),
    path("students/<uuid:student_id>/feedback", FeedbackFeedView.as_view()),
    path("students/<uuid:student_id>/feedback/read", FeedbackReadView.as_view()),
    path("feedback/<uuid:feedback_id>/thanks", FeedbackThanksView.as_view()),
    path("classes/<uuid:class_id>/grades", ClassGradesView.as_view()),
    path("grade-entries", GradeHistoryView.as_view()),
    path("units/<uuid:unit_id>/problem-titles", ProblemTitlesView.as_view()),
]
