from django.urls import path

from codetrail.rosters.views import redemption, students

urlpatterns = [
    path("students", students.StudentListView.as_view()),
    path("students/<uuid:student_id>", students.StudentView.as_view()),
    path("students/<uuid:student_id>/archive", students.StudentArchiveView.as_view()),
    path("students/<uuid:student_id>/paper-consent", students.PaperConsentView.as_view()),
    path("invite-codes/redeem", redemption.InviteCodeRedemptionView.as_view()),
]
