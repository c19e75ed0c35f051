from django.urls import path

from codetrail.privacy.views import consents

urlpatterns = [
    path("students/<uuid:student_id>/consent", consents.ConsentView.as_view()),
    path("guardian-links/<uuid:guardian_link_id>", consents.GuardianLinkView.as_view()),
]
