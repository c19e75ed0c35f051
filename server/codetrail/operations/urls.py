from django.urls import path

from codetrail.operations.views import get_readiness

urlpatterns = [path("health/ready", get_readiness)]
