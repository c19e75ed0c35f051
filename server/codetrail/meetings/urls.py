from django.urls import path

from codetrail.meetings.views import parents, staff

urlpatterns = [
    path("students/<uuid:student_id>/meetings", parents.StudentMeetingsView.as_view()),
    path("students/<uuid:student_id>/meeting-alerts", parents.MeetingAlertListView.as_view()),
    path("students/<uuid:student_id>/meeting-slots", parents.OpenSlotListView.as_view()),
    path("meeting-slots", staff.SlotListView.as_view()),
    path("meeting-slots/<uuid:slot_id>", staff.SlotView.as_view()),
    path("meeting-slots/<uuid:slot_id>/request", parents.MeetingRequestView.as_view()),
    path("meeting-slots/<uuid:slot_id>/confirm", staff.MeetingConfirmationView.as_view()),
    path("meeting-slots/<uuid:slot_id>/cancel", staff.MeetingCancellationView.as_view()),
]
