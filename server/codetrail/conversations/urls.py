from django.urls import path

from codetrail.conversations import views

CONVERSATION_PATH = "students/<uuid:student_id>/conversations/<uuid:parent_id>"

urlpatterns = [
    path(CONVERSATION_PATH, views.ConversationView.as_view()),
    path(f"{CONVERSATION_PATH}/messages", views.MessageListView.as_view()),
    path(f"{CONVERSATION_PATH}/read", views.ConversationReadView.as_view()),
    path(f"{CONVERSATION_PATH}/dismissal", views.DismissalView.as_view()),
    path("messages/<uuid:message_id>", views.MessageView.as_view()),
]
