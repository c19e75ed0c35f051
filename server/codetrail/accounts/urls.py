from django.urls import path

from codetrail.accounts.views import academies, profile, sign_in

urlpatterns = [
    path("auth/code/request", sign_in.EmailCodeRequestView.as_view()),
    path("auth/code/verify", sign_in.EmailCodeVerificationView.as_view()),
    path("auth/session", sign_in.SessionView.as_view()),
    path("academies", academies.AcademyListView.as_view()),
    path("me/display-name", profile.DisplayNameView.as_view()),
    path("me/language", profile.LanguageView.as_view()),
]
