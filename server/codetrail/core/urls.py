from django.urls import path

from codetrail.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
