from django.urls import path

from codetrail.dashboards.views.account import AccountView
from codetrail.dashboards.views.display_name import DisplayNameView

urlpatterns = [
    path("me", AccountView.as_view()),
    path("me/display-name", DisplayNameView.as_view()),
]
