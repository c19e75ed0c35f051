from django.urls import path

from codetrail.core.views import DatabaseHealthView, LivenessView

urlpatterns = [
    path("health", LivenessView.as_view()),
    path("health/database", DatabaseHealthView.as_view()),
]
