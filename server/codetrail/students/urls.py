from django.urls import path

from codetrail.students.views import invite_codes

urlpatterns = [
    path("students/<uuid:student_id>/invite-codes", invite_codes.InviteCodeListView.as_view()),
    path("invite-codes/<uuid:invite_code_id>", invite_codes.InviteCodeView.as_view()),
]
