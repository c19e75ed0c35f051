from django.urls import path

from codetrail.notifications import views

urlpatterns = [
    path("me/push-device", views.PushDeviceView.as_view()),
    path("me/notification-preferences", views.NotificationPreferenceListView.as_view()),
]
