from django.urls import path

from codetrail.kiosks.views import device, kiosks, student_numbers

urlpatterns = [
    path("kiosk/keypad", device.KeypadView.as_view()),
    path("kiosk/lookup", device.LookupView.as_view()),
    path("kiosk/arrive", device.ArrivalView.as_view()),
    path("kiosk/leave", device.DepartureView.as_view()),
    path("kiosks", kiosks.KioskListView.as_view()),
    path("kiosks/<uuid:kiosk_id>", kiosks.KioskView.as_view()),
    path("kiosks/<uuid:kiosk_id>/pause", kiosks.KioskPauseView.as_view()),
    path("students/<uuid:student_id>/number", student_numbers.StudentNumberView.as_view()),
]
