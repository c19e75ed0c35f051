from django.urls import path

from codetrail.dashboards.views.account import AccountView

urlpatterns = [
    path("me", AccountView.as_view()),
]
